<resources>
    <string name="widget_name">Aujourd’hui</string>
    <string name="widget_description">La séance du jour et l’avancée de votre semaine.</string>
    <string name="widget_preview_title">Course tempo</string>
    <string name="widget_preview_detail">Course · 45 min</string>
    <string name="widget_preview_week">3/6 cette semaine</string>
</resources>
