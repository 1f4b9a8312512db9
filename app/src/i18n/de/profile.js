export default {
  profile: {
    athlete: 'Athlet',
    free: 'Kostenlos',
    groups: {
      training: 'Training',
      app: 'Tercet',
    },
    rows: {
      Zones: {
        title: 'Zonen',
        detail: 'Schwellen und Tests',
      },
      Plans: {
        title: 'Pläne',
        detail: 'Deine Rennen, frühere und kommende',
      },
      Connections: {
        title: 'Verbindungen',
        detail: 'Training automatisch importieren',
      },
      Account: {
        title: 'Konto',
        detail: 'Name, Foto und deine Daten',
      },
      Paywall: {
        title: 'Premium',
        detail: 'Mehr Pläne, Analysen und eigene Zonen',
      },
      Settings: {
        title: 'Einstellungen',
        detail: 'Erinnerungen, Einheiten und Sprache',
      },
    },
  },
};
