export default {
  profile: {
    athlete: 'Athlète',
    free: 'Gratuit',
    groups: {
      training: 'Entraînement',
      app: 'Tercet',
    },
    rows: {
      Zones: {
        title: 'Zones',
        detail: 'Seuils et tests',
      },
      Plans: {
        title: 'Plans',
        detail: 'Vos courses, passées et à venir',
      },
      Connections: {
        title: 'Connexions',
        detail: 'Importer vos séances automatiquement',
      },
      Account: {
        title: 'Compte',
        detail: 'Nom, photo et données',
      },
      Paywall: {
        title: 'Premium',
        detail: 'Plus de plans, analyses et zones sur mesure',
      },
      Settings: {
        title: 'Réglages',
        detail: 'Rappels, unités et langue',
      },
    },
  },
};
