<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/text_selection</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>

        <!-- What shows from the tap on the icon until the app's first frame. -->
        <item name="android:windowBackground">@color/navy</item>
        <item name="android:statusBarColor">@color/navy</item>
        <item name="android:navigationBarColor">@color/navy</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/navy</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/badge</item>
    </style>
</resources>
