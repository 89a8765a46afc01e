<!-- From src/theme/colors.ts. -->
<resources>
    <color name="background">#EDEEF2</color>
    <color name="card">#FFFFFF</color>
    <color name="text">#111827</color>
    <color name="accent">#2F5FCC</color>
    <color name="launch_background">#0B0E14</color>
</resources>
