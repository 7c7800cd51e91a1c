<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Going Twice</string>

    <string name="end_time">Ends %1$s</string>

    <string name="countdown_channel_name">Lock screen countdowns</string>
    <string name="countdown_details">%1$s · %2$s · %3$s</string>

    <string name="widget_small_label">Next auction</string>
    <string name="widget_medium_label">Next 3 auctions</string>
    <string name="widget_large_label">Next 6 auctions</string>
    <string name="widget_description">Countdowns and prices for the auctions that end next.</string>
    <string name="widget_empty">No active auctions</string>
    <string name="widget_ending">Ending…</string>
    <string name="widget_days_and_hours">%1$dd %2$dh</string>
    <string name="widget_separator">·</string>
    <string name="widget_sync_time">Synced %1$s</string>
</resources>
