export default {
  today: {
    greeting: {
      morning: 'Bonjour, ',
      afternoon: 'Bonjour, ',
      evening: 'Bonsoir, ',
    },
    athlete: 'athlète',
    daysToRace_one: 'Course demain',
    daysToRace_other: 'Encore {{count}} jours',
    raceDay: 'Jour\u00a0J',
    raceMessage:
      'Le travail est fait. Partez plus doucement que vous n’en avez envie, mangez et buvez tôt, et profitez.',
    racePlan: 'Ouvrir le plan de course',
    finishedDay: 'Ligne franchie',
    finishedMessage:
      'Félicitations. Mangez, buvez et restez au chaud. Les prochains jours servent à récupérer.',
    restDay: 'Jour de repos',
    restMessage:
      'L’entraînement ne paie qu’une fois assimilé. Dormez, mangez bien et levez le pied.',
    freeDay: 'Pas de séance aujourd’hui',
    freeMessage: 'Votre semaine laisse ce jour libre. Une marche ou quelques étirements suffisent.',
    recovery: 'Récupération',
    steps: 'Étape par étape',
    week: 'Cette semaine',
    sessionsDone: '{{done}} séances faites sur {{planned}}',
    consistency: '{{share}} de régularité sur 28 jours',
    recorded: 'Enregistré aujourd’hui',
    yesterday: 'Hier',
    didIt: 'Je l’ai faite',
    missedHint: 'Sinon, il n’y a rien à rattraper.',
    tomorrow: 'Demain',
  },
};
