<resources>
    <!-- The same values as in src/theme.ts. -->
    <color name="primary">#DB0032</color>
    <color name="secondary">#4E1485</color>
</resources>
