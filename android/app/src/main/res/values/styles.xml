<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorPrimary">@color/primary</item>
    <item name="colorAccent">@color/primary</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>

    <!-- The system splash screen, then the same picture until JavaScript draws. -->
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/launch_background</item>
    <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_mascot</item>
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowLightStatusBar">true</item>
  </style>
</resources>
