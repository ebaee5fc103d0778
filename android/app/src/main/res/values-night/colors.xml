<resources>
    <color name="accent">#5CD3DF</color>
    <color name="launch_background">#0E1B25</color>
</resources>
