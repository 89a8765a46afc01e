<resources>
    <color name="background">#0B0E14</color>
    <color name="card">#1A1D23</color>
    <color name="text">#F0F2F5</color>
    <color name="accent">#4F7EE8</color>
</resources>
