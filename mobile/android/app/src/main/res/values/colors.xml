<resources>
    <color name="ground">#070A14</color>
    <color name="lamp">#FFB547</color>
</resources>
