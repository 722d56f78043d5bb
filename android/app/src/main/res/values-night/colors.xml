<resources>
    <!-- The same values as in src/theme.ts. -->
    <color name="accent">#C9A8F5</color>
    <color name="launch_background">#2F0A55</color>
</resources>
