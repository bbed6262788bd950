<resources>
    <string name="app_name">Headland</string>
</resources>
