export default {
  progress: {
    title: 'Fortschritt',
    views: { overview: 'Übersicht', analyses: 'Analysen' },
    emptyTitle: 'Hier beginnt dein Fortschritt',
    emptyMessage:
      'Folge einem Plan oder importiere Trainings, um Belastung, Summen und Rekorde zu sehen.',
    connect: 'Trainings importieren',
    explain: 'Erklärung: {{title}}',
    today: 'Heute',
    thisWeek: 'Diese Woche',
    period: 'Zeitraum',
    periods: { week: 'Woche', month: 'Monat', year: 'Jahr', all: 'Gesamt' },
    load: {
      title: 'Wochenbelastung',
      chart: 'Belastung pro Woche im Vergleich zum Plan',
      unit: 'Belastung',
      ofPlanned: 'von\u00a0{{planned}}\u00a0geplant',
      ahead: 'geplant',
      firstWeek:
        'Die Balken füllen sich mit jeder erledigten Einheit und jedem importierten Training.',
    },
    consistency: {
      title: 'Beständigkeit',
      window: 'Letzte 28 Tage',
      tally: '{{done}} erledigt · {{missed}} verpasst',
      verdicts: {
        none: 'Sie beginnt mit deiner ersten Einheit.',
        high: 'Du hältst dich an deinen Plan.',
        fair: 'Die meisten Einheiten schaffst du.',
        low: 'Viel los? Weniger Einheiten passen vielleicht besser.',
      },
      breakdown: 'Beständigkeit nach Woche und Sport',
      chart: 'Erledigte Einheiten pro Woche',
      bySport: 'Letzte 12 Wochen',
    },
    totals: {
      title: 'Summen',
      time: 'Zeit',
      count: 'Trainings',
      workouts_one: '{{count, number}} Training',
      workouts_other: '{{count, number}} Trainings',
    },
    records: {
      title: 'Persönliche Rekorde',
      one: 'Persönlicher Rekord',
      none: 'Importiere oder erfasse Trainings, dann erscheinen hier deine schnellsten 5 km, 10 km und 400 m Schwimmen, deine längste Radfahrt und deine beste 20-Minuten-Leistung.',
      unset: 'Noch kein Rekord',
      history: 'So ist er gefallen',
      first: 'Erster',
      open: 'Aktivität öffnen',
    },
    fitness: {
      title: 'Fitness, Ermüdung und Form',
      chart: 'Fitness und Ermüdung pro Tag',
      formChart: 'Form pro Tag',
      spans: { quarter: '3 Monate', year: '12 Monate' },
    },
    formStates: {
      rested: 'Sehr erholt',
      fresh: 'Frisch',
      balanced: 'Ausgeglichen',
      productive: 'Produktiv',
      overloaded: 'Überlastet',
    },
    raceDay: {
      title: 'Prognose zum Renntag',
      hint: 'So stehst du am Start, wenn du jede geplante Einheit machst.',
    },
    trend: {
      title: 'Belastungstrend',
      chart: 'Belastung der letzten sieben Tage, pro Tag',
      unit: 'in 7 Tagen',
      load: '7-Tage-Belastung',
      usualLoad: 'Deine übliche Woche',
      states: {
        early: 'Erste Woche',
        easing: 'Sinkend',
        steady: 'Stabil',
        building: 'Steigend',
        spike: 'Sprunghaft',
      },
      firstDay: 'Die Linie beginnt morgen, der Trend zeigt sich nach einer Woche.',
    },
    intensity: {
      title: 'Locker, mittel und hart',
      chart: 'Stunden nach Woche und Intensität',
      unit: 'locker',
      overall:
        'Seit dem {{date}} waren {{share}} deiner Zeit locker. Im Ausdauersport passen für die meisten etwa 80 %.',
      none: 'Die Balken füllen sich, wenn du schwimmst, radelst und läufst.',
    },
    peaks: {
      title: 'Beste Leistung und Pace',
      sport: 'Sportart',
      power: 'Beste Leistung über {{duration}}',
      pace: 'Beste Pace über {{duration}}',
      recent: 'Letzte 6 Wochen',
      year: 'Letzte 12 Monate',
      open: 'Bestwert öffnen: {{date}}',
      none: 'Importiere eine Aufzeichnung vom Laufen, Schwimmen oder Radfahren mit Leistungsmesser, und du siehst, was du wie lange halten kannst.',
    },
    preview: {
      title: 'Bist du am Renntag bereit?',
      fitness: {
        title: 'Fitness, Ermüdung und Form',
        detail: 'Sieh täglich, ob Tempo oder Erholung dran ist.',
      },
      raceDay: {
        title: 'Prognose zum Renntag',
        detail: 'Wohin dich dein Plan bis zum Start bringt.',
      },
      trend: { title: 'Belastungstrend', detail: 'Erkenne Wochen weit über deinem Üblichen.' },
      consistency: {
        title: 'Beständigkeit nach Woche und Sport',
        detail: 'Sieh, welche Einheiten oft ausfallen.',
      },
      recovery: {
        title: 'Verlauf der Erholung',
        detail: 'HRV, Ruhepuls und Schlaf über zwölf Wochen.',
      },
      intensity: {
        title: 'Locker, mittel und hart',
        detail: 'Prüfe, ob deine lockeren Tage locker sind.',
      },
      peaks: {
        title: 'Beste Leistung und Pace',
        detail: 'Was du halten kannst, vom Sprint bis zu Stunden.',
      },
      unlock: 'Mit Premium freischalten',
    },
    share: {
      title: 'Fortschritt teilen',
      action: 'Bild teilen',
      brand: 'Tercet',
      goal: 'Nächstes Ziel: {{race}}',
      look: 'Stil',
      looks: { cobalt: 'Kobalt', night: 'Nacht', paper: 'Papier' },
    },
    glossary: {
      intensity: {
        title: 'Intensität',
        text: 'Locker sind die Zonen 1 und 2, mittel ist Zone 3, hart alles ab Zone 4. Bleibt der Großteil locker, können die harten Einheiten wirklich hart sein. Eine dicke Mitte heißt oft, dass die lockeren Tage zu schnell sind.',
      },
      intensitySource: {
        title: 'Was zählt',
        text: 'Jede Aufzeichnung zählt Minute für Minute, nach Leistung, Pace oder Puls und den Zonen ihres Tages. Ohne Aufzeichnung zählt ein Training mit seinem Durchschnitt, eine nur abgehakte Einheit wie geplant.',
      },
      peaks: {
        title: 'Bestwert nach Dauer',
        text: 'Der höchste Durchschnitt, den du über die jeweilige Dauer gehalten hast, in irgendeinem Training. Die Uhr läuft in Pausen weiter. Wo sich beide Linien treffen, ist dein Jahresbestwert frisch. Tippe oder ziehe für eine andere Dauer.',
      },
      hrv: {
        title: 'HRV',
        text: 'Wie stark der Abstand zwischen zwei Herzschlägen nachts schwankt. Einzelne Nächte springen, darum zeigt die Linie das Mittel aus sieben. Fällt sie unter deinen üblichen Bereich, kann das an hartem Training, Stress oder einer Erkältung liegen.',
      },
      restingHr: {
        title: 'Ruhepuls',
        text: 'Fünf Schläge mehr als üblich gelten als Zeichen. Als üblich gilt der Monat vor den letzten sieben Tagen.',
      },
      sleep: {
        title: 'Schlaf',
        text: 'Zwei Stunden weniger als üblich gelten als Zeichen. Eines allein sagt wenig; bei zweien bietet Tercet einen leichteren Tag an.',
      },
      load: {
        title: 'Belastung',
        text: 'Eine Zahl dafür, wie lang und wie hart du trainiert hast. Eine Stunde an deiner Schwelle ergibt 100, eine lockere Stunde etwa 50. Sie stammt aus Leistung, Puls oder Pace, oder aus dem Plan, wenn du eine Einheit nur als erledigt markierst.',
      },
      weekBars: {
        title: 'Die Balken',
        text: 'Jeder steht für eine Woche von Montag bis Sonntag. Grau ist die Vorgabe des Plans, deine Sportarten füllen sie auf. Liegst du darüber, markiert ein Strich den Plan. Tippe oder ziehe, um eine andere Woche zu sehen.',
      },
      consistency: {
        title: 'Beständigkeit',
        text: 'Der Anteil erledigter Einheiten an allen erledigten und verpassten. Was du bewusst auslässt oder was in eine Auszeit fällt, zählt nicht gegen dich. Alles über 80\u00a0% ist sehr gut.',
      },
      totals: {
        title: 'Was zählt',
        text: 'Jedes Schwimm-, Rad-, Lauf- und Krafttraining dieser Kalenderwoche, dieses Monats oder Jahres. Eine erledigte Einheit zählt mit ihrer Zeit, bis eine Aufzeichnung sie ersetzt; Distanz liefern nur Aufzeichnungen und eigene Einträge.',
      },
      records: {
        title: 'Bestleistungen',
        text: 'Ein Rekord ist dein bester Abschnitt in einem Training: Schnelle 5 km zählen auch in einem längeren Lauf. In Pausen läuft die Uhr weiter, wie im Rennen. Tippe auf einen Rekord, um seinen Verlauf zu sehen.',
      },
      fitness: {
        title: 'Fitness',
        text: 'Deine mittlere Tagesbelastung über etwa sechs Wochen. Sie wächst langsam und schwindet langsam. Bis Tercet so viel kennt, stützt sie sich auf deine angegebenen Wochenstunden.',
      },
      fatigue: {
        title: 'Ermüdung',
        text: 'Deine mittlere Tagesbelastung über etwa eine Woche. Sie springt nach einem großen Tag hoch und sinkt nach ein paar lockeren.',
      },
      form: {
        title: 'Form',
        text: 'Fitness minus Ermüdung. Von −10 bis −30, im blauen Band, trainierst du produktiv; darunter brauchst du Ruhe. Von +5 bis +25, im grünen Band, bist du frisch genug für ein Rennen.',
      },
      forecast: {
        title: 'Prognose',
        text: 'Fitness und Ermüdung von heute, fortgeschrieben über alle restlichen Einheiten: die gestrichelte Linie im Diagramm. Sie ändert sich mit deinem Training und deinem Plan.',
      },
      trend: {
        title: 'Trend',
        text: 'Die Belastung deiner letzten sieben Tage neben deiner üblichen Woche aus etwa sechs Wochen. Etwas mehr als üblich baut Fitness auf. Die Hälfte mehr ist ein Sprung: Lass lockere Tage folgen.',
      },
    },
  },
};
