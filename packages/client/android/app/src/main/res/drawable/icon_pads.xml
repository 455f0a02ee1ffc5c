<?xml version="1.0" encoding="utf-8"?>
<!-- The pads of web/public/icon.svg, scaled to fit the 66 dp circle that every launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group android:pivotX="50" android:pivotY="50" android:scaleX="0.58" android:scaleY="0.58">
        <path android:fillColor="#FD8863" android:pathData="M21,13.5 h12 a4,4 0 0 1 4,4 v8 a4,4 0 0 1 -4,4 h-12 a4,4 0 0 1 -4,-4 v-8 a4,4 0 0 1 4,-4 z" />
        <path android:fillColor="#6897FF" android:fillAlpha="0.25" android:pathData="M44,13.5 h12 a4,4 0 0 1 4,4 v8 a4,4 0 0 1 -4,4 h-12 a4,4 0 0 1 -4,-4 v-8 a4,4 0 0 1 4,-4 z" />
        <path android:fillColor="#FFD166" android:pathData="M67,13.5 h12 a4,4 0 0 1 4,4 v8 a4,4 0 0 1 -4,4 h-12 a4,4 0 0 1 -4,-4 v-8 a4,4 0 0 1 4,-4 z" />
        <path android:fillColor="#EF8DFF" android:pathData="M21,32.5 h12 a4,4 0 0 1 4,4 v8 a4,4 0 0 1 -4,4 h-12 a4,4 0 0 1 -4,-4 v-8 a4,4 0 0 1 4,-4 z" />
        <path android:fillColor="#6897FF" android:pathData="M44,32.5 h12 a4,4 0 0 1 4,4 v8 a4,4 0 0 1 -4,4 h-12 a4,4 0 0 1 -4,-4 v-8 a4,4 0 0 1 4,-4 z" />
        <path android:fillColor="#74DCFD" android:pathData="M67,32.5 h12 a4,4 0 0 1 4,4 v8 a4,4 0 0 1 -4,4 h-12 a4,4 0 0 1 -4,-4 v-8 a4,4 0 0 1 4,-4 z" />
        <path android:fillColor="#6897FF" android:fillAlpha="0.25" android:pathData="M21,51.5 h12 a4,4 0 0 1 4,4 v8 a4,4 0 0 1 -4,4 h-12 a4,4 0 0 1 -4,-4 v-8 a4,4 0 0 1 4,-4 z" />
        <path android:fillColor="#74DCFD" android:pathData="M44,51.5 h12 a4,4 0 0 1 4,4 v8 a4,4 0 0 1 -4,4 h-12 a4,4 0 0 1 -4,-4 v-8 a4,4 0 0 1 4,-4 z" />
        <path android:fillColor="#7CFF86" android:pathData="M67,51.5 h12 a4,4 0 0 1 4,4 v8 a4,4 0 0 1 -4,4 h-12 a4,4 0 0 1 -4,-4 v-8 a4,4 0 0 1 4,-4 z" />
        <path android:fillColor="#FD8863" android:pathData="M21,70.5 h12 a4,4 0 0 1 4,4 v8 a4,4 0 0 1 -4,4 h-12 a4,4 0 0 1 -4,-4 v-8 a4,4 0 0 1 4,-4 z" />
        <path android:fillColor="#EF8DFF" android:pathData="M44,70.5 h12 a4,4 0 0 1 4,4 v8 a4,4 0 0 1 -4,4 h-12 a4,4 0 0 1 -4,-4 v-8 a4,4 0 0 1 4,-4 z" />
        <path android:fillColor="#6897FF" android:fillAlpha="0.25" android:pathData="M67,70.5 h12 a4,4 0 0 1 4,4 v8 a4,4 0 0 1 -4,4 h-12 a4,4 0 0 1 -4,-4 v-8 a4,4 0 0 1 4,-4 z" />
    </group>
</vector>
