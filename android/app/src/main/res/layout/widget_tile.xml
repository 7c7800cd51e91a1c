<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/entry"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:orientation="vertical"
    android:paddingVertical="6dp">

    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1">

        <TextView
            android:id="@+id/entry_title"
            style="@style/WidgetText.Title"
            android:maxLines="2" />
    </FrameLayout>

    <Chronometer
        android:id="@+id/entry_chronometer"
        style="@style/WidgetText.Countdown"
        android:textSize="24sp" />

    <TextView
        android:id="@+id/entry_static_countdown"
        style="@style/WidgetText.Countdown"
        android:textSize="24sp" />

    <TextView
        android:id="@+id/entry_price"
        style="@style/WidgetText.Price"
        android:textSize="16sp" />

    <TextView
        android:id="@+id/entry_end_time"
        style="@style/WidgetText" />
</LinearLayout>
