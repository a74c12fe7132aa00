<resources>
    <string name="app_name">Tallyward</string>
</resources>
