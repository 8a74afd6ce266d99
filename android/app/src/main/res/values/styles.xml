<resources>
    <style name="BaseAppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:navigationBarColor">@color/app_background</item>
        <item name="android:statusBarColor">@color/app_background</item>
        <item name="android:windowBackground">@color/app_background</item>
        <item name="colorAccent">@color/app_highlight</item>
    </style>

    <style name="AppTheme" parent="BaseAppTheme" />
</resources>
