<?xml version="1.0" encoding="utf-8"?>
<!-- The path of src/assets/icon.svg. The bolt is a hole, so themed icons keep it. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#35D97F"
        android:fillType="evenOdd"
        android:pathData="M49 31h10a20 20 0 0 1 3.2 39.74L55.5 79.3a1.9 1.9 0 0 1 -3 0L45.8 70.74A20 20 0 0 1 49 31ZM57.4 36.8L43.6 53.9h8.8L50.6 65.2L64.4 48.1h-8.8Z" />
</vector>
