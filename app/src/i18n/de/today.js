export default {
  today: {
    greeting: {
      morning: 'Guten Morgen, ',
      afternoon: 'Guten Tag, ',
      evening: 'Guten Abend, ',
    },
    athlete: 'Athlet',
    daysToRace_one: 'Morgen ist Renntag',
    daysToRace_other: 'Noch {{count}} Tage',
    raceDay: 'Renntag',
    raceMessage:
      'Die Arbeit ist getan. Starte lockerer, als es sich richtig anfühlt, iss und trink früh, und genieß es.',
    racePlan: 'Rennplan öffnen',
    finishedDay: 'Im Ziel',
    finishedMessage:
      'Glückwunsch. Jetzt iss, trink und halte dich warm. Die nächsten Tage gehören der Erholung.',
    restDay: 'Ruhetag',
    restMessage:
      'Training wirkt erst, wenn du dich davon erholst. Schlaf, iss gut und leg die Beine hoch.',
    freeDay: 'Heute keine Einheit',
    freeMessage: 'Deine Woche lässt heute frei. Ein Spaziergang oder etwas Dehnen genügt.',
    recovery: 'Erholung',
    steps: 'Schritt für Schritt',
    week: 'Diese Woche',
    sessionsDone: '{{done}} von {{planned}} Einheiten erledigt',
    consistency: '{{share}} Beständigkeit in 28 Tagen',
    recorded: 'Heute aufgezeichnet',
    yesterday: 'Gestern',
    didIt: 'Habe ich gemacht',
    missedHint: 'Falls nicht, musst du nichts nachholen.',
    tomorrow: 'Morgen',
  },
};
