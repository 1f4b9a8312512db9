export default {
  recovery: {
    title: 'Zeichen der Erholung',
    about: 'HRV, Ruhepuls und Schlaf',
    hint: 'Weichen zwei von deinen üblichen Werten ab, bietet Tercet einen leichteren Tag an. Die Werte bleiben auf diesem Handy und werden beim Ausschalten gelöscht. Sie sind keine Diagnose.',
    ms: 'ms',
    kinds: { hrv: 'HRV über 7\u00a0Tage', restingHr: 'Ruhepuls', sleep: 'Schlaf letzte Nacht' },
    remarks: {
      unread: 'Keine aktuellen Werte',
      learning: 'Was üblich ist, zeigt sich nach drei Wochen',
      usual: 'In Ordnung. Üblich sind {{usual}}',
      hrv: 'Unter deinen üblichen {{usual}}',
      restingHr: 'Über deinen üblichen {{usual}}',
      sleep: 'Deutlich unter deinen üblichen {{usual}}',
    },
    problems: {
      healthDenied:
        'Der Zugriff wurde verweigert. Erlaube Tercet in {{name}}, HRV, Ruhepuls und Schlaf zu lesen.',
      healthEmpty:
        '{{name}} zeigt keine aktuellen Werte. Sie kommen von einer Uhr oder einem Ring, die du nachts trägst. Falls du das tust, prüfe, ob Tercet sie lesen darf.',
    },
    trend: {
      title: 'Verlauf der Erholung',
      kinds: { hrv: 'HRV', restingHr: 'Ruhepuls', sleep: 'Schlaf' },
      lines: { hrv: 'Mittel über 7 Tage', restingHr: 'Jeder Tag', sleep: 'Stunden pro Nacht' },
      limit: 'Ab hier ein Zeichen',
      empty: 'Keine solchen Werte in den letzten zwölf Wochen.',
      off: 'Sieh, wie HRV, Ruhepuls und Schlaf auf dein Training antworten.',
      setUp: 'Zeichen der Erholung einrichten',
    },
  },
};
