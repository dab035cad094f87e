<resources>
    <color name="primary">#5C2482</color>
    <color name="accent">#5C2482</color>
    <color name="brand">#32104C</color>
    <color name="background">#F7F5F9</color>
</resources>
