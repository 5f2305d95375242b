<resources>
    <string name="app_name">Dhuri</string>
</resources>
