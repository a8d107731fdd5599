<!-- The launcher shows the central two thirds, which is the logo's 48 x 48 viewport. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group
        android:translateX="12"
        android:translateY="12">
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
