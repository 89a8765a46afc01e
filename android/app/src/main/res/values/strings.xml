<resources>
    <string name="app_name">Stublight</string>
</resources>
