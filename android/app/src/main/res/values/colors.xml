<resources>
    <color name="accent">#026F7B</color>
    <color name="icon_background">#FFFFFF</color>
    <color name="launch_background">#028391</color>
</resources>
