<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/stage" />
    <foreground android:drawable="@drawable/icon_pads" />
    <!-- Unlit pads are translucent, so the same drawing works in one colour. -->
    <monochrome android:drawable="@drawable/icon_pads" />
</adaptive-icon>
