<resources>
    <string name="app_name">Tillway</string>
</resources>
