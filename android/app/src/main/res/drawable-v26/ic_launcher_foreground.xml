<?xml version="1.0" encoding="utf-8"?>
<!-- A launcher shows the middle 72 dp of an adaptive icon's 108 dp. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/logo_foreground"
    android:inset="16.67%" />
