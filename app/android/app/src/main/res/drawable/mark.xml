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
        android:translateY="27.12">
        <path
            android:fillColor="#F59E0B"
            android:pathData="M24 48a24 24 0 1 0 48 0a24 24 0 1 0 -48 0z" />
        <path
            android:pathData="M48 7v8M48 81v8M7 48h8M81 48h8M19 19l5.7 5.7M77 77l-5.7-5.7M77 19l-5.7 5.7M19 77l5.7-5.7"
            android:strokeColor="#F59E0B"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M51.5 32L38 51h9l-2.5 13L58 45h-9z" />
    </group>
</vector>
