<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Lucide's gavel (ISC licence), in a 24 by 24 viewport. -->
    <string name="gavel_path" translatable="false">M14,13 l-8.38,8.38 a2.122,2.122 0 0 1 -3,-3 L11,10 M16,16 l6,-6 M21.5,10.5 l-8,-8 M8,8 l6,-6 M8.5,7.5 l8,8</string>
</resources>
