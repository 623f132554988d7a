<resources>
    <string name="app_name">Roamlark</string>
</resources>
