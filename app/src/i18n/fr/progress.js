export default {
  progress: {
    title: 'Progrès',
    views: { overview: 'Aperçu', analyses: 'Analyses' },
    emptyTitle: 'Vos progrès commencent ici',
    emptyMessage:
      'Suivez un plan ou importez vos entraînements pour voir charge, totaux et records.',
    connect: 'Importer des entraînements',
    explain: 'Explication\u00a0: {{title}}',
    today: 'Aujourd’hui',
    thisWeek: 'Cette semaine',
    period: 'Période',
    periods: { week: 'Semaine', month: 'Mois', year: 'Année', all: 'Total' },
    load: {
      title: 'Charge par semaine',
      chart: 'Charge par semaine, comparée au plan',
      unit: 'de charge',
      ofPlanned: 'sur {{planned}} prévus',
      ahead: 'prévus',
      firstWeek: 'Les barres se colorent à chaque séance faite ou importée.',
    },
    consistency: {
      title: 'Régularité',
      window: '28 derniers jours',
      tally: 'Faites\u00a0: {{done}} · manquées\u00a0: {{missed}}',
      verdicts: {
        none: 'Elle démarre avec votre première séance.',
        high: 'Vous tenez votre plan.',
        fair: 'La plupart des séances sont faites.',
        low: 'Semaines chargées\u00a0? Essayez moins de séances.',
      },
      breakdown: 'Régularité par semaine et par sport',
      chart: 'Séances faites par semaine',
      bySport: '12 dernières semaines',
    },
    totals: {
      title: 'Totaux',
      time: 'Temps',
      count: 'Séances',
      workouts_one: '{{count, number}} séance',
      workouts_other: '{{count, number}} séances',
    },
    records: {
      title: 'Records personnels',
      one: 'Record personnel',
      none: 'Importez ou ajoutez des entraînements\u00a0: vos meilleurs 5 km, 10 km et 400 m de nage, votre plus longue sortie et votre meilleure puissance sur 20 minutes s’afficheront ici.',
      unset: 'Pas encore de record',
      history: 'Son évolution',
      first: 'Premier',
      open: 'Ouvrir l’activité',
    },
    fitness: {
      title: 'Condition, fatigue et forme',
      chart: 'Condition et fatigue par jour',
      formChart: 'Forme par jour',
      spans: { quarter: '3 mois', year: '12 mois' },
    },
    formStates: {
      rested: 'Grand repos',
      fresh: 'Fraîcheur',
      balanced: 'Équilibre',
      productive: 'Productif',
      overloaded: 'Surcharge',
    },
    raceDay: {
      title: 'Prévision pour le jour J',
      hint: 'Votre état au départ si vous faites toutes les séances prévues.',
    },
    trend: {
      title: 'Tendance de charge',
      chart: 'Charge des sept derniers jours, par jour',
      unit: 'en 7 jours',
      load: 'Charge sur 7 jours',
      usualLoad: 'Semaine habituelle',
      states: {
        early: '1re semaine',
        easing: 'En baisse',
        steady: 'Stable',
        building: 'En hausse',
        spike: 'Forte hausse',
      },
      firstDay: 'La courbe commence demain, et la tendance apparaît après une semaine.',
    },
    intensity: {
      title: 'Facile, modéré et intense',
      chart: 'Heures par semaine et par intensité',
      unit: 'facile',
      overall:
        'Depuis le {{date}}, {{share}} de votre temps était facile. En endurance, environ 80 % convient à la plupart.',
      none: 'Les barres se remplissent quand vous nagez, roulez et courez.',
    },
    peaks: {
      title: 'Meilleures puissances et allures',
      sport: 'Sport',
      power: 'Meilleure puissance sur {{duration}}',
      pace: 'Meilleure allure sur {{duration}}',
      recent: '6 dernières semaines',
      year: '12 derniers mois',
      open: 'Voir la meilleure : {{date}}',
      none: 'Importez une course ou une séance de natation enregistrée, ou une sortie avec puissance, pour voir ce que vous tenez et combien de temps.',
    },
    preview: {
      title: 'Serez-vous en forme le jour J\u00a0?',
      fitness: {
        title: 'Condition, fatigue et forme',
        detail: 'Sachez chaque jour s’il faut pousser ou récupérer.',
      },
      raceDay: {
        title: 'Prévision pour le jour J',
        detail: 'Où votre plan vous mène d’ici le départ.',
      },
      trend: {
        title: 'Tendance de charge',
        detail: 'Repérez une semaine bien plus dure que d’habitude.',
      },
      consistency: {
        title: 'Régularité par semaine et par sport',
        detail: 'Voyez quelles séances sautent souvent.',
      },
      recovery: {
        title: 'Suivi de la récupération',
        detail: 'VFC, pouls au repos et sommeil sur douze semaines.',
      },
      intensity: {
        title: 'Facile, modéré et intense',
        detail: 'Vérifiez que vos jours faciles le sont.',
      },
      peaks: {
        title: 'Meilleures puissances et allures',
        detail: 'Ce que vous tenez, du sprint à plusieurs heures.',
      },
      unlock: 'Débloquer avec Premium',
    },
    share: {
      title: 'Partager mes progrès',
      action: 'Partager l’image',
      brand: 'Tercet',
      goal: 'Objectif\u00a0: {{race}}',
      look: 'Style',
      looks: { cobalt: 'Cobalt', night: 'Nuit', paper: 'Papier' },
    },
    glossary: {
      intensity: {
        title: 'Intensité',
        text: 'Facile correspond aux zones 1 et 2, modéré à la zone 3, intense à la zone 4 et au-delà. Garder l’essentiel facile permet de vraiment forcer dans les séances intenses. Un milieu épais signale souvent des jours faciles trop rapides.',
      },
      intensitySource: {
        title: 'Ce qui compte',
        text: 'Chaque enregistrement compte minute par minute, selon la puissance, l’allure ou la fréquence cardiaque et les zones de ce jour-là. Sans enregistrement, un entraînement compte à sa moyenne, et une séance seulement cochée comme elle était prévue.',
      },
      peaks: {
        title: 'Meilleur effort par durée',
        text: 'La meilleure moyenne tenue pour chaque durée, dans n’importe quel entraînement. Le chrono tourne pendant les pauses. Là où les deux lignes se rejoignent, votre meilleur effort de l’année est récent. Touchez ou faites glisser pour lire une autre durée.',
      },
      hrv: {
        title: 'Variabilité cardiaque (VFC)',
        text: 'La variation du temps entre deux battements, la nuit. Elle saute d’une nuit à l’autre, d’où la moyenne sur sept. Une baisse sous votre plage habituelle peut venir d’un entraînement dur, du stress ou d’un rhume qui couve.',
      },
      restingHr: {
        title: 'Pouls au repos',
        text: 'Cinq battements de plus que d’habitude comptent comme un signe. La référence est le mois qui précède les sept derniers jours.',
      },
      sleep: {
        title: 'Sommeil',
        text: 'Deux heures de moins que d’habitude comptent comme un signe. Un seul signe dit peu de chose. À deux, Tercet propose une journée plus facile.',
      },
      load: {
        title: 'Charge',
        text: 'Un seul nombre pour la durée et l’intensité. Une heure au seuil vaut 100, une heure facile environ 50. Elle vient de la puissance, du cardio ou de l’allure, ou du plan quand vous marquez seulement une séance comme faite.',
      },
      weekBars: {
        title: 'Les barres',
        text: 'Chacune est une semaine, du lundi au dimanche. Le gris est ce que prévoit le plan, et vos sports le remplissent. Si vous le dépassez, un trait en marque le niveau. Touchez ou glissez pour lire une autre semaine.',
      },
      consistency: {
        title: 'Régularité',
        text: 'La part des séances faites parmi celles faites ou manquées. Une séance sautée exprès, ou tombée pendant une pause, ne vous pénalise pas. Au-dessus de 80\u00a0%, c’est très bien.',
      },
      totals: {
        title: 'Ce qui compte',
        text: 'Chaque séance de natation, vélo, course ou renforcement de la semaine, du mois ou de l’année en cours. Une séance marquée faite ajoute son temps jusqu’à ce qu’un enregistrement la remplace\u00a0; seuls les enregistrements et les saisies ajoutent de la distance.',
      },
      records: {
        title: 'Meilleurs efforts',
        text: 'Un record est votre meilleur passage dans un entraînement\u00a0: un 5 km rapide compte au sein d’une sortie plus longue. Le chrono tourne pendant les pauses, comme en course. Touchez un record pour voir son évolution.',
      },
      fitness: {
        title: 'Condition',
        text: 'Votre charge quotidienne moyenne sur environ six semaines. Elle monte lentement et baisse lentement. Tant que Tercet n’en a pas vu autant, elle s’appuie sur les heures que vous avez indiquées.',
      },
      fatigue: {
        title: 'Fatigue',
        text: 'Votre charge quotidienne moyenne sur environ une semaine. Elle bondit après une grosse journée et retombe en quelques jours faciles.',
      },
      form: {
        title: 'Forme',
        text: 'La condition moins la fatigue. De −10 à −30, la bande bleue, l’entraînement est productif\u00a0; plus bas, reposez-vous. De +5 à +25, la bande verte, vous avez la fraîcheur pour courir.',
      },
      forecast: {
        title: 'Prévision',
        text: 'La condition et la fatigue du jour, prolongées par toutes les séances restantes\u00a0: les pointillés du graphique. Elle évolue avec votre entraînement et votre plan.',
      },
      trend: {
        title: 'Tendance',
        text: 'La charge de vos sept derniers jours, face à votre semaine habituelle sur environ six semaines. Un peu plus que d’habitude fait progresser. Moitié plus, c’est une forte hausse\u00a0: enchaînez avec des jours faciles.',
      },
    },
  },
};
