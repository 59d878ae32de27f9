<resources>
    <color name="background">#F2F5F4</color>
    <color name="accent">#0B7A6B</color>
</resources>
