export default {
  race: {
    title: 'Votre course',
    daysToGo_one: 'Demain',
    daysToGo_other: 'Dans {{count}} jours',
    today: 'Aujourd’hui',
    pages: {
      forecast: 'Prévision',
      raceDay: 'Jour J',
      checklist: 'Check-list',
    },
    predicted: 'Temps prévu',
    transition: 'Transition {{number}}',
    bikeBasis: 'Le vélo suppose un gabarit moyen.',
    estimated: {
      title: 'Basé sur des zones estimées',
      message:
        'Pas encore de test\u00a0: {{sports}}. Un test resserre la fourchette et ajuste vos allures.',
    },
    target: {
      title: 'Temps visé',
      none: 'Fixez un objectif pour le comparer à la prévision et savoir ce qu’il demande.',
      set: 'Fixer un temps',
      change: 'Modifier le temps visé',
      field: 'Terminer en',
      shape: 'h:mm:ss',
      hint: 'Laissez vide pour courir sans objectif de temps.',
      verdicts: {
        comfortable: 'Confortable',
        onTrack: 'En bonne voie',
        needsEndurance: 'Endurance à bâtir',
        stretch: 'Ambitieux',
        unlikely: 'Peu probable',
      },
      advice: {
        comfortable:
          'Vos seuils permettent {{gap}} de moins. L’allure de course est adoucie en fonction de votre objectif.',
        onTrack: 'Vos seuils permettent ce temps, et l’allure de course y correspond.',
        needsEndurance:
          'Vos seuils permettent ce temps. Pour tenir l’allure jusqu’au bout, allongez vos séances jusqu’aux objectifs ci-dessous.',
        stretch:
          'C’est {{gap}} de moins que ce que vos seuils permettent aujourd’hui. L’entraînement et l’affûtage peuvent combler l’écart\u00a0; l’allure ne montera qu’avec vos tests.',
        unlikely:
          'C’est {{gap}} de moins que ce que vos seuils permettent, plus que l’on ne gagne d’habitude dans le temps restant. L’allure reste celle que vous pouvez tenir.',
      },
      needs: 'Ce qu’il faudrait',
      now: 'Actuellement',
      thresholds: {
        swim: 'CSS',
        power: 'FTP',
        pace: 'Allure au seuil',
      },
    },
    effort: 'Effort',
    advice: {
      triathlon: {
        swim: 'Partez calmement, sur le côté si la foule vous gêne. Orientez-vous tous les six à huit mouvements.',
        bike: 'Restez en bas de la fourchette les dix premières minutes et ne forcez pas dans les côtes. Vous le retrouverez à pied.',
        run: 'Après le vélo, on court plus vite qu’on ne le croit. Partez à l’allure la plus lente, à petites foulées rapides.',
      },
      single: {
        swim: 'Posez votre respiration dès les premières minutes, gardez de l’amplitude et accélérez dans le dernier quart.',
        bike: 'Partez en bas de la fourchette, lissez l’effort dans les côtes et donnez le reste dans le dernier quart.',
        run: 'Courez le premier quart à l’allure la plus lente, même si cela semble facile. N’accélérez qu’après la mi-course.',
      },
    },
    fuel: {
      title: 'Glucides et boisson, par heure',
      hour: 'Heure {{fromHour}}',
      hours: 'Heures {{fromHour}} à {{toHour}}, chacune',
      carbohydrate: '{{grams}}\u00a0g',
      fluid: {
        metric: '{{low}}–{{high}}\u00a0ml',
        imperial: '{{low}}–{{high}}\u00a0fl\u00a0oz',
      },
      nothing: 'Rien encore',
      hint: 'Buvez à votre soif dans cette fourchette, avec {{low}} à {{high}}\u00a0mg de sodium par heure. Au-delà de 60\u00a0g, associez glucose et fructose. Testez d’abord le tout en séance longue.',
      noneTitle: 'Pas besoin de manger',
      noneDetail:
        'Le petit-déjeuner suffit pour une course aussi courte. Buvez quelques gorgées si vous avez soif.',
      practise: 'Testez votre ravitaillement',
      practiseDetail:
        'Mangez toutes les 20 à 30 minutes, avec les produits de la course. Au fil des semaines, montez à {{grams}}\u00a0g de glucides par heure.',
    },
    stages: {
      week: 'La semaine de la course',
      eve: 'La veille',
      morning: 'Le matin de la course',
    },
    checklist: {
      course: 'Étudier parcours, barrières horaires et ravitaillements',
      travel: 'Régler trajet, stationnement et heure de départ',
      bikeCheck: 'Vérifier freins, vitesses, casque et kit de réparation',
      swimKit: 'Vérifier si la combinaison est permise, prévoir des lunettes de rechange',
      shoes: 'Choisir des chaussures et chaussettes déjà portées',
      sleep: 'Se coucher tôt, surtout l’avant-veille',
      register: 'Retirer dossard et puce',
      carbs: 'Manger comme d’habitude, riche en glucides et pauvre en fibres',
      pack: 'Préparer tenue et ravitaillement selon la météo',
      charge: 'Charger la montre et régler deux réveils',
      transitionWalk: 'Repérer les entrées et sorties du parc à vélos',
      breakfast: 'Prendre le petit-déjeuner habituel trois heures avant',
      tyres: 'Gonfler les pneus, remplir les bidons, mettre un petit braquet',
      transitionSetUp: 'Disposer casque, chaussures et porte-dossard',
      warmUp: 'S’échauffer doucement, sans rien tenter de nouveau',
    },
    basis: {
      flat: 'Si vous couriez aujourd’hui, sur un parcours plat et par temps doux.',
      rolling: 'Si vous couriez aujourd’hui, sur un parcours vallonné et par temps doux.',
      hilly: 'Si vous couriez aujourd’hui, sur un parcours montagneux et par temps doux.',
      water: 'Si vous nagiez aujourd’hui, en eau calme.',
    },
    slowedByIdleWeeks:
      'Les dernières semaines sans entraînement ont coûté de la vitesse, que l’entraînement rendra.',
    rideFromLevel: 'Sans capteur de puissance, le vélo est estimé d’après votre niveau.',
    courseAndWeight: 'Parcours et poids',
    cutOff: {
      near: 'Proche de la barrière horaire',
      beyond: 'Aujourd’hui, vous seriez sans doute hors délai',
      swim: 'La natation ferme souvent après {{limit}} ; un mauvais jour, il vous faut {{slow}}.',
      bike: 'Le vélo ferme souvent {{limit}} après le départ ; un mauvais jour, il vous faut {{slow}}.',
      run: 'L’arrivée ferme souvent après {{limit}} ; un mauvais jour, il vous faut {{slow}}.',
      check:
        'Vérifiez les délais de votre course. Les séances longues font gagner le plus de temps.',
    },
    asSlowAsEasy:
      'Cela peut être plus lent qu’à l’entraînement facile, et c’est normal : une séance facile s’arrête avant la fatigue. Ici, il faut tenir des heures, réserves en baisse et jambes lourdes.',
    onLevelGround:
      'L’allure vaut pour le plat. En montée, gardez l’effort et laissez filer l’allure.',
  },
  tuneUps: {
    title: 'Courses de préparation',
    detail: 'S’entraîner sur une course plus courte',
    emptyTitle: 'Une répétition avant le grand jour',
    intro:
      'Une course plus courte teste votre allure, votre matériel et vos nerfs. Elle compte comme une séance intense, et les jours voisins sont allégés.',
    add: 'Ajouter une course',
    distance: 'Distance',
    date: 'Date de la course',
    dateHint: 'L’idéal\u00a0: trois à six semaines avant votre objectif.',
    name: 'Nom (facultatif)',
    preview: 'Aperçu',
    around: 'Les jours voisins',
    dayOff: 'Pas d’entraînement',
    confirm: 'Ajouter à mon plan',
    added: 'Course ajoutée à votre plan',
    remove: 'Retirer {{name}}',
    removeTitle: 'Retirer {{name}}\u00a0?',
    removeMessage:
      'Les semaines à venir sont reconstruites, avec un entraînement normal à la place.',
    removeConfirm: 'Retirer',
    removed: 'Course retirée de votre plan',
  },
};
