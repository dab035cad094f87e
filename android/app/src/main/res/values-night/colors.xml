<resources>
    <color name="accent">#D5B0F6</color>
    <color name="background">#110E15</color>
</resources>
