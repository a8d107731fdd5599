<resources>
    <color name="lullcut_background">#0F111A</color>
    <color name="lullcut_accent">#6C5DD3</color>
    <color name="logo_bars">#FFFFFF</color>
    <color name="logo_cut">#4ECDC4</color>
</resources>
