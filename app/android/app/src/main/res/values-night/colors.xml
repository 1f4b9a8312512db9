<resources>
    <color name="accent">#7eaaff</color>
    <color name="page">#0a0a0a</color>
    <color name="card">#1a1a1d</color>
    <color name="text">#ffffff</color>
    <color name="second_text">#a0a0a8</color>
</resources>
