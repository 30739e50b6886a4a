<resources>
    <string name="app_name">Kithfolio</string>
</resources>
