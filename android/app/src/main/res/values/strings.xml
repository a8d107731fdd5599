<resources>
    <string name="app_name">Lullcut</string>
</resources>
