<resources>
    <color name="charcoal">#1A1C22</color>
    <color name="slate">#5A5C6A</color>
</resources>
