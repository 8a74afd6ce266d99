<resources>
    <color name="app_background">#000000</color>
    <color name="app_highlight">#F1D48D</color>
</resources>
