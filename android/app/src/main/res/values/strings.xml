<resources>
    <string name="app_name" translatable="false">Lullcut</string>
</resources>
