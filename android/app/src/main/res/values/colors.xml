<resources>
    <color name="ground">#000000</color>
    <color name="accent">#2EC5F0</color>
</resources>
