<resources>
    <color name="background">#0B100F</color>
    <color name="accent">#43D9BC</color>
</resources>
