export const run = {
  runWalk: {
    title: 'Course et marche',
    purpose: 'Les pauses de marche laissent aux os et aux tendons le temps de s’adapter.',
    cues: 'Trottinez assez lentement pour parler. Prenez chaque pause, même sans fatigue.',
  },
  runWalkWaves: {
    title: 'Course-marche en vagues',
    purpose: 'Des portions plus longues au début, plus courtes quand la fatigue vient.',
    cues: 'Gardez des pas courts et légers. Marchez d’un bon pas entre deux.',
  },
  runRecovery: {
    title: 'Footing de récupération',
    purpose: 'Délie les jambes sans ajouter de fatigue.',
    cues: 'L’allure doit sembler trop lente. Choisissez un terrain plat et souple.',
  },
  runEasy: {
    title: 'Footing',
    purpose: 'Courir doucement construit l’endurance dont dépend toute la vitesse.',
    cues: 'Restez à une allure où vous parlez sans effort. Ralentissez dans les côtes.',
  },
  runStrides: {
    title: 'Footing et lignes droites',
    purpose: 'Quelques accélérations entretiennent la foulée, presque sans fatigue.',
    cues: 'Accélérez progressivement, sans sprinter. Relâchez le visage et les épaules.',
  },
  runCadence: {
    title: 'Footing en cadence',
    purpose: 'Des pas plus vifs et plus courts amortissent les appuis et économisent l’énergie.',
    cues: 'Augmentez un peu la cadence sans accélérer. Posez le pied sous le bassin.',
  },
  runHillSprints: {
    title: 'Sprints en côte',
    purpose: 'De très courts sprints en montée renforcent mollets et hanches.',
    cues: 'Choisissez une pente raide et retenez-vous au premier. Redescendez en marchant.',
  },
  runTempoBlocks: {
    title: 'Blocs tempo',
    purpose: 'Des passages soutenus, avec des pauses, élèvent votre allure facile.',
    cues: 'Vous pouvez encore dire quelques mots. Courez le dernier bloc comme le premier.',
  },
  runProgression: {
    title: 'Footing progressif',
    purpose: 'Apprend à partir prudemment et à finir fort.',
    cues: 'Entrez en douceur dans la partie rapide. Terminez avec de la réserve.',
  },
  runTempo: {
    title: 'Course tempo',
    purpose: 'Un effort continu travaille l’endurance et la concentration.',
    cues: 'Choisissez un parcours sans arrêt. Trouvez votre rythme et tenez-le.',
  },
  runRaceRhythm: {
    title: 'Course au rythme cible',
    purpose: 'Rend l’allure de course si familière que vous la trouvez sans montre.',
    cues: 'Portez vos chaussures de course. Même si c’est facile, n’accélérez pas.',
  },
  runRaceFinish: {
    title: 'Final à allure de course',
    purpose: 'Apprend à trouver l’allure de course quand les jambes ne sont plus fraîches.',
    cues: 'Courez le début très facilement, puis calez-vous sur l’allure sans aller plus vite.',
  },
  runFartlek: {
    title: 'Fartlek',
    purpose: 'Des changements d’allure ludiques préparent aux efforts plus longs.',
    cues: 'Courez les efforts vite mais avec maîtrise. Trottinez entre deux.',
  },
  runHills: {
    title: 'Répétitions en côte',
    purpose: 'Renforce les jambes et le cœur, avec moins de chocs que la vitesse sur le plat.',
    cues: 'Grandissez-vous et aidez-vous des bras. Redescendez en trottinant.',
  },
  runCruise: {
    title: 'Intervalles au seuil',
    purpose: 'De courtes pauses permettent de courir fort plus longtemps que d’une traite.',
    cues: 'Soutenu, mais jamais à fond. Si les pauses semblent trop courtes, ralentissez.',
  },
  runLadder: {
    title: 'Pyramide descendante',
    purpose: 'De la course dure, où chaque effort est plus court que le précédent.',
    cues: 'Patience sur le premier. Gardez votre plus belle foulée pour le dernier.',
  },
  runThreshold: {
    title: 'Course au seuil',
    purpose: 'Deux longs efforts relèvent l’allure que vous tenez pendant une heure.',
    cues: 'Partez dans le bas de la fourchette. Respirez profondément et régulièrement.',
  },
  runVo2: {
    title: 'Intervalles VMA',
    purpose:
      'Quelques minutes très dures renforcent le cœur et facilitent toute allure plus lente.',
    cues: 'Courez-les tous à la même vitesse. Arrêtez si la foulée se dégrade.',
  },
  runSpeed: {
    title: 'Répétitions de vitesse',
    purpose:
      'Des efforts courts et rapides, avec un long repos, apprennent à gaspiller moins d’énergie.',
    cues: 'Vite et relâché, sur piste ou bon chemin. Prenez toute la récupération.',
  },
  runRaceRepeats: {
    title: 'Fractions à allure course',
    purpose: 'Répète la vitesse exacte de la course, par fractions faciles à assimiler.',
    cues: 'Tenez l’allure sans la dépasser. Imaginez le dernier tiers de la course.',
  },
  runBrokenRace: {
    title: 'Échelle à allure de course',
    purpose: 'L’allure de course en blocs qui raccourcissent avec la fatigue.',
    cues: 'Courez chaque bloc à la même allure, avec vos chaussures de course.',
  },
  runLong: {
    title: 'Sortie longue',
    purpose: 'Le temps passé à courir construit l’endurance et des jambes solides.',
    cues: 'Partez plus lentement que vous ne le voudriez. Au-delà de 75 minutes, buvez et mangez.',
  },
  runLongHills: {
    title: 'Sortie longue vallonnée',
    purpose: 'Les côtes ajoutent de la force à votre endurance.',
    cues: 'Montez à la sensation, pas à l’allure. Descendez en souplesse.',
  },
  runLongSurges: {
    title: 'Sortie longue avec relances',
    purpose: 'De brèves accélérations gardent les jambes vives pendant la sortie longue.',
    cues: 'Changez de rythme en douceur, puis revenez vraiment à l’allure facile.',
  },
  runLongFinish: {
    title: 'Sortie longue, fin soutenue',
    purpose: 'Apprend à bien courir quand les jambes sont fatiguées.',
    cues: 'Restez vraiment facile au début. Ravitaillez-vous avant d’accélérer.',
  },
  runLongRacePace: {
    title: 'Sortie longue à allure course',
    purpose: 'Teste allure, ravitaillement et tenue quand la fatigue est déjà là.',
    cues: 'Mangez et buvez comme en course, et notez ce qui fonctionne.',
  },
  runSharpener: {
    title: 'Course d’affûtage',
    purpose: 'Rappelle l’allure de course aux jambes pendant qu’elles récupèrent.',
    cues: 'Terminez avec l’envie d’en faire plus. Des jambes lourdes sont normales cette semaine.',
  },
  runOpener: {
    title: 'Footing de déblocage',
    purpose: 'Réveille les jambes avant la course sans les fatiguer.',
    cues: 'Quelques accélérations légères, puis du repos.',
  },
  runTest: {
    title: 'Test de course',
    purpose: 'Mesure l’allure que vous tenez, pour des cibles à votre mesure.',
    cues: 'Courez 30 minutes sur le plat, à la meilleure allure régulière. Notez l’allure moyenne et la fréquence cardiaque moyenne des 20 dernières.',
  },
  runTempoRepeats: {
    title: 'Répétitions soutenues',
    purpose: 'Répéter la même distance vous apprend à courir régulièrement.',
    cues: 'Sur piste, où un tour fait 400\u00a0m, ou sur un tronçon mesuré. Courez la dernière aussi vite que la première.',
  },
  runKilometres: {
    title: 'Répétitions mesurées',
    purpose: 'Des distances fixes à bonne allure montrent vos progrès.',
    cues: 'Sur piste, où un tour fait 400\u00a0m, ou sur un tronçon plat mesuré. Gardez le même temps à quelques secondes près.',
  },
  runTrack: {
    title: 'Fractionné sur piste',
    purpose: 'Des tours courts et rapides rendent l’allure de course plus facile.',
    cues: 'Un tour fait 400\u00a0m. Vite, mais relâché ; arrêtez quand vous ne tenez plus le temps.',
  },
  runRegular: {
    title: 'Sortie habituelle',
    purpose: 'Votre sortie de chaque semaine. Le reste s’organise autour.',
    cues: 'Suivez la séance du groupe, à peu près à cet effort.',
  },
};
