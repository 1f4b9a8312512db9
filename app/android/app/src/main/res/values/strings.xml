<resources>
    <string name="app_name" translatable="false">Tercet</string>
    <string name="widget_name">Today</string>
    <string name="widget_description">Today’s session and your week so far.</string>
    <string name="widget_preview_title">Tempo run</string>
    <string name="widget_preview_detail">Run · 45 min</string>
    <string name="widget_preview_week">3/6 this week</string>
</resources>
