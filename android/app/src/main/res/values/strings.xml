<resources>
    <string name="app_name">Luffline</string>
</resources>
