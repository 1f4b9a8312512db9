export const swim = {
  swimFirstLengths: {
    title: 'Premières longueurs',
    purpose: 'Construit une nage calme, un peu plus longue à chaque fois.',
    cues: 'Nagez toujours sous surveillance et reposez-vous autant qu’il faut. Des cours sont le moyen le plus rapide de progresser.',
  },
  swimWaterConfidence: {
    title: 'Aisance dans l’eau',
    purpose: 'Bien flotter et bien respirer passent avant la vitesse.',
    cues: 'Restez là où vous avez pied ou près du bord, sous surveillance. Expirez sous l’eau.',
  },
  swimRecovery: {
    title: 'Nage de récupération',
    purpose: 'Détend tout le corps et entretient les sensations dans l’eau.',
    cues: 'Des mouvements longs et souples. Oubliez le chrono.',
  },
  swimCatch: {
    title: 'Technique d’appui',
    purpose: 'Un meilleur appui vous emmène plus loin à chaque mouvement.',
    cues: 'Doigts vers le fond, coude haut. Poussez l’eau vers l’arrière, pas vers le bas.',
  },
  swimBalance: {
    title: 'Équilibre et roulis',
    purpose: 'Un corps à plat qui pivote bien rencontre bien moins de résistance.',
    cues: 'Regardez le fond et gardez un œil dans l’eau en respirant.',
  },
  swimStrokeCount: {
    title: 'Coups de bras comptés',
    purpose: 'Compter vos mouvements révèle ce qui rend votre nage efficace.',
    cues: 'Comptez sur la première longueur, puis visez un de moins à la même vitesse.',
  },
  swimKickAndPull: {
    title: 'Jambes et bras',
    purpose: 'Travaille jambes et bras séparément, pour soigner chacun.',
    cues: 'Battez depuis les hanches, chevilles souples. Avec le pull-buoy, gardez le roulis.',
  },
  swimEasy: {
    title: 'Nage facile',
    purpose: 'Des séries détendues font de la bonne technique une habitude.',
    cues: 'Expirez régulièrement sous l’eau. Soignez la coulée à chaque mur.',
  },
  swimOpenWaterSkills: {
    title: 'Technique d’eau libre',
    purpose: 'Apprend à s’orienter et à virer sans mur, dans la sécurité du bassin.',
    cues: 'Ne sortez que les yeux, puis tournez la tête pour respirer. Virez sans toucher le mur.',
  },
  swimTempo: {
    title: 'Nage tempo',
    purpose: 'Des longueurs soutenues, avec de courts repos, élèvent votre vitesse de confort.',
    cues: 'Trouvez un rythme et nagez chaque répétition dans le même temps.',
  },
  swimPullStrength: {
    title: 'Force des bras',
    purpose: 'Donne des bras et des épaules qui tiennent jusqu’à la dernière bouée.',
    cues: 'Prenez un pull-buoy. N’ajoutez de petites plaquettes que si les épaules vont bien.',
  },
  swimGears: {
    title: 'Changements de rythme',
    purpose: 'Apprend à distinguer les allures facile, soutenue et rapide.',
    cues: 'Accélérez en appuyant plus fort, sans raccourcir le mouvement.',
  },
  swimRaceRhythm: {
    title: 'Nage au rythme cible',
    purpose: 'Installe l’allure que vous tiendrez le jour de la course.',
    cues: 'Levez les yeux deux fois par longueur, sans casser le rythme.',
  },
  swimFifties: {
    title: 'Séries de 50',
    purpose: 'De courtes distances permettent d’aller vite sans dégrader votre nage.',
    cues: 'Respectez les repos et gardez des temps réguliers.',
  },
  swimHundreds: {
    title: '100 à la CSS',
    purpose: 'Des efforts durs et réguliers, avec peu de repos, élèvent la vitesse que vous tenez.',
    cues: 'Les premiers doivent sembler faciles. Tenez le même temps jusqu’au bout.',
  },
  swimPyramid: {
    title: 'Pyramide à la CSS',
    purpose: 'Une même allure sur des distances variées affine votre dosage.',
    cues: 'Ne précipitez pas les courtes. Vérifiez votre temps à chaque 100.',
  },
  swimThreshold: {
    title: 'Séries longues à la CSS',
    purpose: 'Entraîne à garder une nage propre malgré la fatigue.',
    cues: 'Partez calmement. Quand c’est dur, pensez à l’amplitude et à bien expirer.',
  },
  swimSpeed: {
    title: 'Série de vitesse',
    purpose: 'Des efforts courts et très rapides rendent la vitesse de course plus douce.',
    cues: 'Prenez tout le repos. La vitesse vient de l’appui, pas de l’agitation.',
  },
  swimRaceStarts: {
    title: 'Départs de course',
    purpose: 'Travaille un départ rapide, puis le retour au calme.',
    cues: 'Partez sans le mur. En reprenant votre allure, expirez longuement.',
  },
  swimBrokenRace: {
    title: 'Course fractionnée',
    purpose: 'L’allure de course en longues fractions, avec juste le temps de lire le chrono.',
    cues: 'Nagez la dernière aussi vite que la première et orientez-vous comme le jour J.',
  },
  swimEndurance: {
    title: 'Nage d’endurance',
    purpose: 'De longues séries régulières rendent la distance de course ordinaire.',
    cues: 'Une seule idée par répétition : respiration, appui ou roulis.',
  },
  swimLadder: {
    title: 'Échelle d’endurance',
    purpose: 'Les distances raccourcissent et s’accélèrent un peu avec la fatigue.',
    cues: 'Retenez-vous sur les longues pour pouvoir accélérer sur les courtes.',
  },
  swimNegativeSplits: {
    title: 'Negative split',
    purpose: 'Corrige l’habitude de partir trop vite.',
    cues: 'Nagez la seconde moitié de chaque répétition un peu plus vite que la première.',
  },
  swimContinuous: {
    title: 'Nage continue',
    purpose: 'Prouve que vous pouvez durer sans vous reposer au mur.',
    cues: 'Partez très doucement. Pour souffler, ralentissez au lieu de vous arrêter.',
  },
  swimRehearsal: {
    title: 'Répétition de la distance',
    purpose: 'Une longue nage sans arrêt, pour aborder la course en confiance.',
    cues: 'Partez plus lentement que d’habitude, sans pause au mur. Si le souffle manque, nagez une longueur en brasse et continuez.',
  },
  swimOpenWater: {
    title: 'Nage en eau libre',
    purpose: 'Habitue à la combinaison, au froid et à l’orientation.',
    cues: 'Ne nagez jamais en solitaire : site surveillé, bonnet vif et bouée. À défaut, faites la séance en bassin.',
  },
  swimSharpener: {
    title: 'Nage d’affûtage',
    purpose: 'Entretient les sensations et l’allure de course.',
    cues: 'Portez vos lunettes de course. Sortez tant que la nage reste fluide.',
  },
  swimOpener: {
    title: 'Nage de déblocage',
    purpose: 'Délie les épaules et calme les nerfs.',
    cues: 'Si vous voyez le parcours, choisissez des repères pour vous orienter.',
  },
  swimTest: {
    title: 'Test CSS',
    purpose: 'Mesure votre vitesse de nage, pour des cibles à votre mesure.',
    cues: 'Nagez le 400 puis le 200 à la meilleure allure régulière, départ dans l’eau. Notez les deux temps.',
  },
  swimRegular: {
    title: 'Séance habituelle',
    purpose: 'Votre séance de chaque semaine. Le reste s’organise autour.',
    cues: 'Nagez la série du club, à peu près à cet effort ; un jour facile, prenez une ligne plus lente.',
  },
};
