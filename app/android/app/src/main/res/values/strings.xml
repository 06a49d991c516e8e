<resources>
    <string name="app_name">Noonwatt</string>
</resources>
