export default {
  recovery: {
    title: 'Signes de récupération',
    about: 'Variabilité cardiaque, pouls au repos et sommeil',
    hint: 'Quand deux s’écartent de vos habitudes, Tercet propose une journée plus facile. Les mesures restent sur ce téléphone et sont effacées si vous désactivez. Ce n’est pas un diagnostic.',
    ms: 'ms',
    kinds: {
      hrv: 'Variabilité cardiaque, 7\u00a0jours',
      restingHr: 'Pouls au repos',
      sleep: 'Sommeil de cette nuit',
    },
    remarks: {
      unread: 'Pas de mesure récente',
      learning: 'Vos habitudes seront connues en trois semaines',
      usual: 'Rien à signaler. D’habitude\u00a0: {{usual}}',
      hrv: 'Plus basse que d’habitude ({{usual}})',
      restingHr: 'Plus haut que d’habitude ({{usual}})',
      sleep: 'Bien plus court que d’habitude ({{usual}})',
    },
    problems: {
      healthDenied:
        'L’accès a été refusé. Dans {{name}}, autorisez Tercet à lire la variabilité cardiaque, le pouls au repos et le sommeil.',
      healthEmpty:
        '{{name}} ne montre aucune mesure récente. Elles viennent d’une montre ou d’une bague portée la nuit. Si vous en portez une, vérifiez que Tercet peut les lire.',
    },
    trend: {
      title: 'Suivi de la récupération',
      kinds: { hrv: 'VFC', restingHr: 'Pouls', sleep: 'Sommeil' },
      lines: { hrv: 'Moyenne sur 7 jours', restingHr: 'Chaque jour', sleep: 'Heures par nuit' },
      limit: 'Seuil d’alerte',
      empty: 'Aucune mesure de ce type depuis douze semaines.',
      off: 'Voyez comment votre variabilité cardiaque, votre pouls au repos et votre sommeil répondent à l’entraînement.',
      setUp: 'Activer les signes de récupération',
    },
  },
};
