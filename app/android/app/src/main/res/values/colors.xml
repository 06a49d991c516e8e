<resources>
    <color name="brand">#1E40AF</color>
    <color name="page">#F1F5F9</color>
    <color name="primary">#1E40AF</color>
</resources>
