export default {
  profile: {
    athlete: 'Athlete',
    free: 'Free',
    groups: {
      training: 'Training',
      app: 'Tercet',
    },
    rows: {
      Zones: {
        title: 'Zones',
        detail: 'Thresholds and tests',
      },
      Plans: {
        title: 'Plans',
        detail: 'Your races, past and coming',
      },
      Connections: {
        title: 'Connections',
        detail: 'Import workouts automatically',
      },
      Account: {
        title: 'Account',
        detail: 'Name, photo and your data',
      },
      Paywall: {
        title: 'Premium',
        detail: 'More plans, analyses and custom zones',
      },
      Settings: {
        title: 'Settings',
        detail: 'Reminders, units and language',
      },
    },
  },
};
