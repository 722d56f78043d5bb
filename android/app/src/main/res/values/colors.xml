<resources>
    <!-- The same values as in src/theme.ts. -->
    <color name="primary">#DB0032</color>
    <color name="accent">#4E1485</color>
    <color name="launch_background">#4E1485</color>
</resources>
