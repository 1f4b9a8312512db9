<resources>
    <color name="cobalt">#274dd3</color>
    <color name="accent">#274dd3</color>
    <color name="page">#f8f8fa</color>
    <color name="card">#ffffff</color>
    <color name="text">#1a1a1a</color>
    <color name="second_text">#666670</color>
</resources>
