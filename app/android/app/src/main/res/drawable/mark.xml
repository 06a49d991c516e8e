<?xml version="1.0" encoding="utf-8"?>
<!-- Mark.tsx, inside the circle that no launcher's mask cuts into. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.56"
        android:scaleY="0.56"
        android:translateX="27.12"
        android:translateY="26">
        <path
            android:fillColor="#F59E0B"
            android:pathData="M33,40a15,15 0,1 0,30 0a15,15 0,1 0,-30 0" />
        <path
            android:pathData="M48,10v7M27,19l5,5M69,19l-5,5M18,40h7M71,40h7"
            android:strokeColor="#F59E0B"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path
            android:pathData="M10,82a46,46 0,0 1,19 -28M86,82a46,46 0,0 0,-19 -28M28,82h40"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
    </group>
</vector>
