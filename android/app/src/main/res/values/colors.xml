<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="navy">#081041</color>
    <color name="text_selection">#4C9AFF</color>
</resources>
