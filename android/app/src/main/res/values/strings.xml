<resources>
    <string name="app_name">Kalfa</string>
</resources>
