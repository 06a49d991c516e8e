<resources>
    <color name="page">#0F172A</color>
    <color name="primary">#3B82F6</color>
</resources>
