<resources>
    <string name="app_name">Hallway</string>
</resources>
