export default {
  settings: {
    title: 'Réglages',
    notifications: 'Notifications',
    sessionReminders: {
      title: 'Rappels de séance',
      detail: 'Les jours où une séance reste à faire',
    },
    reminderTime: 'Heure du rappel',
    progressNotifications: {
      title: 'Progression',
      detail: 'Records, bilans et ajustements du plan',
    },
    denied: {
      title: 'Notifications désactivées',
      message:
        'Pour recevoir des rappels, autorisez les notifications de Tercet dans les réglages du téléphone.',
    },
    late: {
      title: 'Les rappels peuvent tarder',
      message:
        'Android peut les retarder d’une heure. Autorisez «\u00a0Alarmes et rappels\u00a0» pour les recevoir à {{time}} précises.',
    },
    openSettings: 'Ouvrir les réglages',
    display: 'Affichage',
    displayHint:
      'Le thème clair ou sombre suit votre téléphone. Pour voir la séance du jour d’un coup d’œil, ajoutez le widget Tercet à l’écran d’accueil.',
    units: 'Unités',
    metric: {
      title: 'Métriques',
      detail: 'Kilomètres et mètres',
    },
    imperial: {
      title: 'Impériales',
      detail: 'Miles, yards et pieds',
    },
    language: 'Langue',
    languageName: 'Français',
    automatic: {
      title: 'Automatique',
      detail: 'Comme votre téléphone',
    },
    subscription: 'Abonnement',
    tiers: {
      free: 'Gratuit',
      trial: 'Essai Premium',
      premium: 'Premium',
    },
    pages: {
      support: 'Aide et contact',
      privacy: 'Politique de confidentialité',
      terms: 'Conditions d’utilisation',
    },
    version: 'Tercet {{version}}',
  },
  reminderOffer: {
    label: 'Rappels',
    message:
      'Recevez votre séance à {{time}} les jours d’entraînement, et un message à chaque record.',
    accept: 'Activer',
    decline: 'Plus tard',
    declined: 'Vous pourrez activer les rappels dans les réglages.',
  },
  notifications: {
    session: 'Aujourd’hui\u00a0: {{titles}}',
    week: 'Le bilan de votre semaine',
    fullWeek: 'Semaine accomplie',
    weekFigures_one: '{{done}} sur {{count}} séance, {{time}} au total.',
    weekFigures_other: '{{done}} sur {{count}} séances, {{time}} au total.',
    record_one: 'Nouveau record personnel',
    record_other: '{{count}} nouveaux records personnels',
    recordFigures: '{{name}}\u00a0: {{now}} (contre {{before}})',
    weekTime: '{{time}} d’entraînement au total.',
  },
  widget: {
    name: 'Tercet',
    today: 'Aujourd’hui',
    todayAndMore: 'Aujourd’hui · +{{more}}',
    thisWeek: 'cette semaine',
    weekSpoken: '{{done}} sur {{planned}} cette semaine, {{time}} au total',
    rest: {
      title: 'Jour de repos',
      detail: 'Place à la récupération',
    },
    timeOff: {
      title: 'En pause',
      detail: 'Votre plan vous attend',
    },
    raceDay: 'Jour de course',
    noPlan: {
      title: 'Créez un plan',
      detail: 'Choisissez une course pour voir ici la séance du jour.',
    },
    signedOut: {
      title: 'Connectez-vous',
      detail: 'La séance du jour s’affichera ici.',
    },
    outOfDate: {
      title: 'Ouvrez Tercet',
      detail: 'Mettez votre plan à jour.',
    },
    free: {
      title: 'Pas de séance',
      detail: 'Rien de prévu aujourd’hui',
    },
  },
  crash: {
    title: 'Un problème est survenu',
    message: 'Cet écran n’a pas pu s’afficher. Votre plan et vos activités sont intacts.',
    restart: 'Revenir à Tercet',
  },
};
