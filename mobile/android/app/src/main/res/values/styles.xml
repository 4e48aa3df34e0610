<resources xmlns:tools="http://schemas.android.com/tools">
    <!-- Always dark, whatever the phone's setting. -->
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/lamp</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/ground</item>
        <item name="android:statusBarColor">@color/ground</item>
        <item name="android:navigationBarColor">@color/ground</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/ground</item>
    </style>
</resources>
