<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="32"
        android:pivotY="32"
        android:rotation="18"
        android:scaleX="0.9"
        android:scaleY="0.9"
        android:translateX="22"
        android:translateY="22">
        <path android:fillColor="#ffffff" android:pathData="M22,26h20v21a10,10 0 0 1 -20,0z" />
        <path
            android:pathData="M22,11v36a10,10 0 0 0 20,0V11M18,9h28"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
        <path
            android:pathData="M32,32c5,3 -5,7 0,11c2,2 1,4 -1,6"
            android:strokeColor="@color/tubito_hero"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
    </group>
</vector>
