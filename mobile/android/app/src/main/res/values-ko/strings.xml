<resources>
    <string name="app_name">두루</string>
</resources>
