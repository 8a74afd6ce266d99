<resources>
    <!-- The system splash screen draws the launcher icon on this background. -->
    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowSplashScreenBackground">@color/app_background</item>
    </style>
</resources>
