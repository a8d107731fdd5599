<!-- Android 7 has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group
        android:translateX="2"
        android:translateY="2">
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
