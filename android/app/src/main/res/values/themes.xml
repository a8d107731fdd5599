<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="Theme.Lullcut" parent="Theme.AppCompat.NoActionBar">
        <!-- Visible between the launch screen and React's first frame. -->
        <item name="android:windowBackground">@color/lullcut_background</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <item name="colorAccent">@color/lullcut_accent</item>
    </style>

    <style name="Theme.Lullcut.Launch" parent="Theme.SplashScreen">
        <item name="android:navigationBarColor">@color/lullcut_background</item>
        <item name="android:statusBarColor">@color/lullcut_background</item>
        <item name="android:windowLightStatusBar">false</item>
        <item name="android:windowLightNavigationBar" tools:targetApi="27">false</item>
        <item name="postSplashScreenTheme">@style/Theme.Lullcut</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_logo</item>
        <item name="windowSplashScreenBackground">@color/lullcut_background</item>
    </style>
</resources>
