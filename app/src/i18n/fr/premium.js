export default {
  premium: {
    name: 'Tercet Premium',
    headlines: {
      any: 'Arrivez au sommet',
      plans: 'Un plan par course',
      analyses: 'En forme le jour J',
      zones: 'Vos propres zones',
    },
    benefits: {
      plans: {
        title: 'Plans adaptatifs illimités',
        detail: 'Gardez-en un par course, changez à volonté.',
      },
      analyses: {
        title: 'Analyses avancées',
        detail: 'Condition, fatigue et forme jusqu’au jour J.',
      },
      zones: {
        title: 'Zones personnalisées',
        detail: 'Les seuils de votre test d’effort ou de votre coach.',
      },
    },
    plans: { yearly: 'Annuel', monthly: 'Mensuel' },
    prices: { yearly: '{{displayPrice}} par an', monthly: '{{displayPrice}} par mois' },
    yearlySaving: 'Annuel · {{saving}} de moins qu’au mois',
    billingPeriod: 'Période de facturation',
    loadingPrices: 'Chargement des prix',
    trialLengths: {
      day_one: '1 jour',
      day_other: '{{count}} jours',
      week_one: '1 semaine',
      week_other: '{{count}} semaines',
      month_one: '1 mois',
      month_other: '{{count}} mois',
      year_one: '1 an',
      year_other: '{{count}} ans',
    },
    trialOffered: 'Essai gratuit\u00a0: {{trial}}',
    noTrial: 'Essai gratuit épuisé',
    termsWithTrial: 'Gratuit pendant {{trial}}, puis {{price}} jusqu’à résiliation.',
    termsWithoutTrial: '{{price}}, dès aujourd’hui et jusqu’à résiliation.',
    subscribe: 'S’abonner',
    restore: 'Restaurer les achats',
    pending: 'Votre paiement attend une validation. Premium démarre dès qu’il est accepté.',
    welcome: 'Bienvenue dans Premium',
    restored: 'Votre abonnement est restauré',
    stayFreeTitle: 'Vous préférez la version gratuite\u00a0?',
    stayFreeMessage:
      'Un plan actif est toujours gratuit. Archivez le vôtre pour faire de la place.',
    archiveInstead_one: 'Archiver mon plan actuel',
    archiveInstead_other: 'Archiver mes {{count}} plans actifs',
    smallPrint:
      'Votre compte {{store}} est débité à la confirmation, ou à la fin de l’essai gratuit. L’abonnement se renouvelle automatiquement, sauf résiliation au moins 24 heures avant l’échéance. Résiliez à tout moment dans les abonnements de ce compte.',
    stores: { apple: 'App Store', google: 'Google Play' },
    memberTitle: 'Vous avez Premium',
    active: 'Actif',
    onTrial: 'Essai gratuit',
    firstPayment: 'Fin de l’essai et premier paiement le',
    renews: 'Renouvellement le',
    ends: 'Résilié. Premium reste actif jusqu’au',
    manage: 'Gérer l’abonnement',
    managedElsewhere:
      'Pour le modifier ou le résilier, ouvrez les abonnements de votre compte {{store}}.',
  },
  plans: {
    title: 'Plans',
    new: 'Nouveau plan',
    sections: {
      followed: 'Plan suivi',
      active: 'Prêts à suivre',
      archived: 'Archivés',
      completed: 'Terminés',
      waiting: 'En attente de son tour',
    },
    summary: '{{date}} · {{sessions}} séances par semaine',
    daysLeft_one: 'Dans 1 jour',
    daysLeft_other: 'Dans {{count}} jours',
    chooseOne:
      'Vous ne suivez aucun plan. Choisissez-en un pour voir ses séances dans Aujourd’hui.',
    freeHint: 'Un plan actif est gratuit. Premium en garde autant que vous voulez.',
    premiumHint: 'Vous suivez un seul plan à la fois, pour ne jamais doubler l’entraînement.',
    follow: 'Suivre',
    reactivate: 'Réactiver',
    followTitle: 'Suivre «\u00a0{{name}}\u00a0»\u00a0?',
    followMessage:
      'Il repart d’aujourd’hui et de l’entraînement que vous avez fait, et prend le relais du plan que vous suivez.',
    followConfirm: 'Suivre ce plan',
    switched: 'Vous suivez ce plan dès aujourd’hui',
    archive: 'Archiver',
    archived: 'Plan archivé',
    archiveTitle: 'Archiver «\u00a0{{names}}\u00a0»\u00a0?',
    archiveMessage:
      'Un plan archivé reste consultable, avec tout ce que vous avez fait, et peut être réactivé avant sa course.',
  },
  legal: { terms: 'Conditions d’utilisation', privacy: 'Confidentialité' },
  refusals: {
    planLimit:
      'Un plan actif est gratuit. Archivez d’abord le vôtre, ou passez à Premium pour en garder plusieurs.',
    purchaseFailed:
      'L’achat n’a pas abouti. Vérifiez votre connexion et votre moyen de paiement, puis réessayez.',
    purchaseUnconfirmed:
      'Votre achat n’est pas encore confirmé. Tercet réessaiera de lui-même, ou touchez «\u00a0Restaurer les achats\u00a0».',
    purchaseOfOtherAccount:
      'Cet abonnement appartient à un autre compte Tercet. Connectez-vous avec celui-ci pour en profiter.',
    nothingToRestore:
      'Aucun abonnement actif trouvé. Vérifiez quel compte est connecté à la boutique.',
    storeUnreachable: 'La boutique est injoignable. Vérifiez votre connexion et réessayez.',
  },
};
