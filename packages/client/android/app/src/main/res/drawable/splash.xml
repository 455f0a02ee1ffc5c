<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/stage" />
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/icon_pads"
        android:gravity="center" />
</layer-list>
