<resources>
    <color name="tubito_primary">#a81818</color>
    <color name="tubito_hero">#991b1b</color>
</resources>
