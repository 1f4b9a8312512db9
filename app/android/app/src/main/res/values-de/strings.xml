<resources>
    <string name="widget_name">Heute</string>
    <string name="widget_description">Die heutige Einheit und deine bisherige Woche.</string>
    <string name="widget_preview_title">Tempolauf</string>
    <string name="widget_preview_detail">Laufen · 45 min</string>
    <string name="widget_preview_week">3/6 diese Woche</string>
</resources>
