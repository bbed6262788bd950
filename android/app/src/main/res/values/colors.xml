<resources>
    <color name="headland_blue">#1565C0</color>
</resources>
