<resources>
    <string name="app_name">Rostrum</string>
</resources>
