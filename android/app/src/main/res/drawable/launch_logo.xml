<!-- A 96 dp logo on the 288 dp canvas of a splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group
        android:translateX="48"
        android:translateY="48">
        <path
            android:fillColor="@color/lullcut_accent"
            android:pathData="@string/logo_tile_path" />
        <path
            android:pathData="@string/logo_bars_path"
            android:strokeColor="@color/logo_bars"
            android:strokeLineCap="round"
            android:strokeWidth="3.4" />
        <path
            android:pathData="@string/logo_cut_path"
            android:strokeColor="@color/logo_cut"
            android:strokeLineCap="round"
            android:strokeWidth="3.4" />
    </group>
</vector>
