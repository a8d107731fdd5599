<!-- The shapes of assets/logo.svg, in its 48 x 48 viewport. -->
<resources>
    <string name="logo_tile_path" translatable="false">M13,0h22a13,13 0,0 1,13 13v22a13,13 0,0 1,-13 13h-22a13,13 0,0 1,-13 -13v-22a13,13 0,0 1,13 -13z</string>
    <string name="logo_bars_path" translatable="false">M9.5,21v6M15.5,15v18M32.5,15v18M38.5,21v6</string>
    <string name="logo_cut_path" translatable="false">M27,10L21,38</string>
</resources>
