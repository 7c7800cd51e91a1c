<?xml version="1.0" encoding="utf-8"?>
<!-- The values of src/config/theme.ts that native views use. -->
<resources>
    <color name="background">#111113</color>
    <color name="card">#1C1C1E</color>
    <color name="text">#FFFFFF</color>
    <color name="secondary_text">#A3A9B5</color>
    <color name="brand">#1B4F72</color>
    <color name="accent_fill">#1B6CA8</color>
    <color name="accent">#74BDF0</color>
    <color name="warning">#F4B942</color>
    <color name="danger">#FF7A72</color>
</resources>
