export default {
  settings: {
    title: 'Einstellungen',
    notifications: 'Mitteilungen',
    sessionReminders: {
      title: 'Erinnerungen',
      detail: 'An Tagen mit offener Einheit',
    },
    reminderTime: 'Uhrzeit',
    progressNotifications: {
      title: 'Fortschritte',
      detail: 'Rekorde, Wochenbilanz und Planänderungen',
    },
    denied: {
      title: 'Mitteilungen sind aus',
      message:
        'Erlaube Tercet in den Einstellungen deines Handys Mitteilungen, um erinnert zu werden.',
    },
    late: {
      title: 'Erinnerungen können sich verspäten',
      message:
        'Android kann sie eine Stunde zurückhalten. Erlaube „Wecker und Erinnerungen“, damit sie pünktlich um {{time}} kommen.',
    },
    openSettings: 'Einstellungen öffnen',
    display: 'Anzeige',
    displayHint:
      'Hell und Dunkel richten sich nach deinem Handy. Mit dem Tercet-Widget siehst du die heutige Einheit auf dem Startbildschirm.',
    units: 'Maßeinheiten',
    metric: {
      title: 'Metrisch',
      detail: 'Kilometer und Meter',
    },
    imperial: {
      title: 'Imperial',
      detail: 'Meilen, Yards und Fuß',
    },
    language: 'Sprache',
    languageName: 'Deutsch',
    automatic: {
      title: 'Automatisch',
      detail: 'Wie dein Handy',
    },
    subscription: 'Abo',
    tiers: {
      free: 'Kostenlos',
      trial: 'Premium-Test',
      premium: 'Premium',
    },
    pages: {
      support: 'Hilfe und Kontakt',
      privacy: 'Datenschutz',
      terms: 'AGB',
    },
    version: 'Tercet {{version}}',
  },
  reminderOffer: {
    label: 'Erinnerungen',
    message:
      'Erfahre an Trainingstagen um {{time}}, was ansteht, und sofort, wenn du einen Rekord aufstellst.',
    accept: 'Einschalten',
    decline: 'Jetzt nicht',
    declined: 'Du kannst Erinnerungen in den Einstellungen einschalten.',
  },
  notifications: {
    session: 'Heute: {{titles}}',
    week: 'Deine Trainingswoche',
    fullWeek: 'Alle Einheiten der Woche geschafft',
    weekFigures_one: '{{done}} von {{count}} Einheit, insgesamt {{time}}.',
    weekFigures_other: '{{done}} von {{count}} Einheiten, insgesamt {{time}}.',
    record_one: 'Neuer persönlicher Rekord',
    record_other: '{{count}} neue persönliche Rekorde',
    recordFigures: '{{name}}: {{now}} (vorher {{before}})',
    weekTime: 'Insgesamt {{time}} Training.',
  },
  widget: {
    name: 'Tercet',
    today: 'Heute',
    todayAndMore: 'Heute · +{{more}} weitere',
    thisWeek: 'diese Woche',
    weekSpoken: '{{done}} von {{planned}} diese Woche erledigt, insgesamt {{time}}',
    rest: {
      title: 'Ruhetag',
      detail: 'Zeit zum Erholen',
    },
    timeOff: {
      title: 'Auszeit',
      detail: 'Dein Plan wartet',
    },
    raceDay: 'Wettkampftag',
    noPlan: {
      title: 'Erstelle einen Plan',
      detail: 'Wähle einen Wettkampf, dann steht hier deine Einheit.',
    },
    signedOut: {
      title: 'Melde dich an',
      detail: 'Hier erscheint die heutige Einheit.',
    },
    outOfDate: {
      title: 'Öffne Tercet',
      detail: 'Bring deinen Plan auf den neuesten Stand.',
    },
    free: {
      title: 'Keine Einheit',
      detail: 'Heute ist nichts geplant',
    },
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Diese Ansicht ließ sich nicht öffnen. Dein Plan und deine Aktivitäten sind sicher.',
    restart: 'Zurück zu Tercet',
  },
};
