<resources>
    <string name="app_name">Dealwave</string>
</resources>
