<resources>
    <string name="app_name">Wheeltrack</string>
</resources>
