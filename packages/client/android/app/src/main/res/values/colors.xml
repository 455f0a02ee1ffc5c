<resources>
    <!-- Behind the icon and the splash, in light and dark alike. -->
    <color name="stage">#13161C</color>
    <color name="screen">#F8F0E3</color>
</resources>
