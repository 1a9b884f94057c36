<resources xmlns:tools="http://schemas.android.com/tools">

    <!-- Light in every system mode, because the app is read in sunlight. -->
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorPrimary">@color/tubito_primary</item>
        <item name="colorAccent">@color/tubito_primary</item>
        <item name="android:windowBackground">@drawable/launch_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/tubito_hero</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/ic_launcher_foreground</item>
    </style>

</resources>
