<resources>
    <string name="app_name">Headland</string>
    <string name="push_service_channel_name">Background connection</string>
    <string name="push_service_title">Running in the background</string>
    <string name="push_service_text">This lets alerts from your ships reach this phone.</string>
</resources>
