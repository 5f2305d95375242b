<resources>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/logo</item>
        <item name="android:windowSplashScreenBackground">@color/charcoal</item>
    </style>

</resources>
