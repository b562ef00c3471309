<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/brand</item>
        <item name="bootSplashLogo">@drawable/splash_logo</item>
        <item name="darkContentBarsStyle">false</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
