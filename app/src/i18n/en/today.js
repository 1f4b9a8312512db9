export default {
  today: {
    greeting: {
      morning: 'Good morning, ',
      afternoon: 'Good afternoon, ',
      evening: 'Good evening, ',
    },
    athlete: 'athlete',
    daysToRace_one: 'Race tomorrow',
    daysToRace_other: '{{count}} days to go',
    raceDay: 'Race day',
    raceMessage:
      'The work is done. Start easier than feels right, eat and drink early, and enjoy it.',
    racePlan: 'Open the race plan',
    finishedDay: 'Across the line',
    finishedMessage:
      'Congratulations. Now eat, drink and keep warm. The next days are for recovering.',
    restDay: 'Rest day',
    restMessage:
      'Training only counts once you recover from it. Sleep, eat well and put your feet up.',
    freeDay: 'No session today',
    freeMessage: 'Your week leaves today free. A walk or some stretching is plenty.',
    recovery: 'Recovery',
    steps: 'Step by step',
    week: 'This week',
    sessionsDone: '{{done}} of {{planned}} sessions done',
    consistency: '{{share}} consistency over 28 days',
    recorded: 'Recorded today',
    yesterday: 'Yesterday',
    didIt: 'I did it',
    missedHint: 'If not, there is nothing to make up.',
    tomorrow: 'Tomorrow',
  },
};
