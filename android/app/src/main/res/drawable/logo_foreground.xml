<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="72dp"
    android:height="72dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:pathData="M50,17 a33,33 0 0 1 0,66 a33,33 0 0 1 0,-66"
        android:strokeWidth="7"
        android:strokeAlpha="0.2"
        android:strokeColor="@color/text" />
    <path
        android:pathData="M50,17 a33,33 0 1 1 -28.58,49.5"
        android:strokeWidth="7"
        android:strokeColor="@color/warning"
        android:strokeLineCap="round" />
    <group
        android:scaleX="1.5833"
        android:scaleY="1.5833"
        android:translateX="31"
        android:translateY="31">
        <path
            android:pathData="@string/gavel_path"
            android:strokeWidth="2"
            android:strokeColor="@color/text"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
