<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/entry"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:gravity="center_vertical"
    android:orientation="horizontal">

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginEnd="12dp"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView
            android:id="@+id/entry_title"
            style="@style/WidgetText.Title" />

        <LinearLayout
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:layout_marginTop="2dp"
            android:orientation="horizontal">

            <TextView
                android:id="@+id/entry_price"
                style="@style/WidgetText.Price" />

            <TextView
                style="@style/WidgetText"
                android:importantForAccessibility="no"
                android:paddingHorizontal="4dp"
                android:text="@string/widget_separator" />

            <TextView
                android:id="@+id/entry_end_time"
                style="@style/WidgetText" />
        </LinearLayout>
    </LinearLayout>

    <Chronometer
        android:id="@+id/entry_chronometer"
        style="@style/WidgetText.Countdown" />

    <TextView
        android:id="@+id/entry_static_countdown"
        style="@style/WidgetText.Countdown" />
</LinearLayout>
