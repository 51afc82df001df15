<resources>
    <string name="app_name">Duru</string>
</resources>
