<resources>
    <color name="ground">#121212</color>
    <color name="accent">#2196F3</color>
</resources>
