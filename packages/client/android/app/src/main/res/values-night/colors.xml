<resources>
    <color name="screen">@color/stage</color>
</resources>
