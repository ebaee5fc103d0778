<resources>
    <string name="app_name">Vegmeter</string>
</resources>
