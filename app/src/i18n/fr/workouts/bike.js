export const bike = {
  bikeRecovery: {
    title: 'Vélo de récupération',
    purpose: 'Fait circuler le sang dans les jambes sans rien leur demander.',
    cues: 'Petit braquet, route plate, presque aucune pression sur les pédales.',
  },
  bikeEndurance: {
    title: 'Vélo en endurance',
    purpose: 'Rouler doucement et régulièrement apprend au corps à durer.',
    cues: 'Gardez une pression régulière sur les pédales et limitez la roue libre.',
  },
  bikeCadence: {
    title: 'Vélocité',
    purpose: 'Tourner vite un petit braquet rend votre pédalage plus fluide.',
    cues: 'Moulinez à 100–110 tr/min. Ralentissez si vous rebondissez sur la selle.',
  },
  bikeSkills: {
    title: 'Maniabilité',
    purpose: 'Bien virer et boire en roulant fait gagner du temps et de la sécurité.',
    cues: 'Exercez-vous loin du trafic. Freinez avant le virage et regardez la sortie.',
  },
  bikeSprints: {
    title: 'Endurance et sprints',
    purpose: 'Quelques secondes de sprint gardent les jambes vives sans les fatiguer.',
    cues: 'Sprintez sur route dégagée, puis roulez très facilement pour reprendre votre souffle.',
  },
  bikePosition: {
    title: 'Position de course',
    purpose: 'Habitue le dos et la nuque à votre position de course.',
    cues: 'Restez bas, épaules relâchées. Relevez-vous dans le trafic et aux carrefours.',
  },
  bikeTempo: {
    title: 'Vélo tempo',
    purpose: 'Des passages soutenus habituent les jambes à appuyer longtemps.',
    cues: 'Ferme et régulier, à 85–95 tr/min. Gardez le haut du corps immobile.',
  },
  bikeBigGear: {
    title: 'Force sur grand braquet',
    purpose: 'Pédaler lentement et en force prépare aux côtes et au vent.',
    cues: 'Restez en selle à 55–65 tr/min. Allégez si les genoux se plaignent.',
  },
  bikeProgression: {
    title: 'Vélo progressif',
    purpose: 'Apprend à se retenir au début pour finir fort.',
    cues: 'Montez l’effort en douceur, puis gardez-le constant.',
  },
  bikeRaceRhythm: {
    title: 'Vélo au rythme cible',
    purpose: 'Inscrit l’effort de course dans vos jambes.',
    cues: 'Roulez en position de course. Lissez l’effort dans chaque bosse.',
  },
  bikeRaceStretch: {
    title: 'Effort de course continu',
    purpose: 'Un seul long bloc montre si vous pouvez tenir votre effort de course.',
    cues: 'Restez en position de course et buvez sans ralentir. Finissez en pouvant recommencer.',
  },
  bikeSurges: {
    title: 'Premiers pas au seuil',
    purpose: 'Des efforts courts et durs vous préparent aux plus longs.',
    cues: 'Entrez dans chaque effort sans sprinter. Moulinez entre deux.',
  },
  bikeHills: {
    title: 'Répétitions en bosse',
    purpose: 'Développe la force et le sens du dosage en montée.',
    cues: 'Restez en selle et partez doucement. Sans côte, utilisez le vent ou le home-trainer.',
  },
  bikeThreshold: {
    title: 'Seuil à vélo',
    purpose: 'Des efforts durs et réguliers élèvent la vitesse que vous tenez une heure.',
    cues: 'Gardez chaque effort régulier. Le dernier doit être dur, mais jamais incertain.',
  },
  bikeOverUnders: {
    title: 'Seuil avec relances',
    purpose: 'Apprend à digérer une accélération tout en roulant fort.',
    cues: 'Après chaque relance, revenez au seuil, pas en dessous.',
  },
  bikeSustained: {
    title: 'Seuil long',
    purpose: 'De longs efforts entraînent les jambes et la tête à tenir.',
    cues: 'Choisissez une route sans arrêt ou le home-trainer. Ne pensez qu’aux cinq minutes à venir.',
  },
  bikeVo2: {
    title: 'Intervalles PMA',
    purpose: 'Quelques minutes très dures renforcent le cœur et facilitent tout le reste.',
    cues: 'Gardez une cadence élevée. Le premier effort ne doit pas être le meilleur.',
  },
  bikePyramid: {
    title: 'Pyramide de puissance',
    purpose: 'Mêle efforts courts et longs, comme un parcours vallonné.',
    cues: 'Gardez des forces pour le plus long, au milieu.',
  },
  bikeThirties: {
    title: 'Trente-trente',
    purpose: 'De brèves accélérations préparent aux virages, dépassements et bosses.',
    cues: 'Prenez vite de la vitesse et continuez à pédaler pendant la récupération.',
  },
  bikeRaceRepeats: {
    title: 'Intervalles à effort course',
    purpose: 'Répète l’effort de course jusqu’à le reconnaître à la sensation.',
    cues: 'Utilisez votre vélo et votre position de course. Buvez à chaque récupération.',
  },
  bikeTimeTrial: {
    title: 'Contre-la-montre d’essai',
    purpose: 'L’effort de course sans pause vous apprend à bien le répartir.',
    cues: 'Choisissez une route sans arrêt ou un home-trainer. Retenez-vous les trois premières minutes.',
  },
  bikeLong: {
    title: 'Sortie longue à vélo',
    purpose: 'La plus grosse dose d’endurance de la semaine.',
    cues: 'Montez les côtes tranquillement. Au-delà de 90 minutes, mangez toutes les demi-heures.',
  },
  bikeLongHills: {
    title: 'Vélo long et vallonné',
    purpose: 'Ajoute la force en côte à une longue sortie.',
    cues: 'Montez en selle, à effort régulier. Mangez et buvez sur le plat.',
  },
  bikeLongTempo: {
    title: 'Vélo long avec tempo',
    purpose: 'Des passages soutenus dans une sortie longue vous rendent plus résistant.',
    cues: 'Mangez avant chaque bloc et roulez facilement entre eux.',
  },
  bikeLongFinish: {
    title: 'Vélo long, fin soutenue',
    purpose: 'Entraîne à bien rouler quand la fatigue est déjà là.',
    cues: 'Si vous ne pouvez pas accélérer à la fin, mangez plus la prochaine fois.',
  },
  bikeRehearsal: {
    title: 'Répétition générale à vélo',
    purpose: 'Met à l’essai la vitesse, les aliments et le matériel prévus pour la course.',
    cues: 'Prenez la tenue et l’alimentation du jour J, sur des routes proches du parcours.',
  },
  bikeSharpener: {
    title: 'Vélo d’affûtage',
    purpose: 'Entretient la sensation de l’effort de course pendant que la fatigue s’efface.',
    cues: 'Arrêtez tant que tout va bien. Cette semaine, seule la fraîcheur se gagne.',
  },
  bikeOpener: {
    title: 'Vélo de déblocage',
    purpose: 'Réveille les jambes et confirme que le vélo est prêt.',
    cues: 'Passez toutes les vitesses, vérifiez freins et pneus.',
  },
  bikePowerTest: {
    title: 'Test FTP',
    purpose: 'Mesure ce que vous tenez à vélo, pour des cibles à votre mesure.',
    cues: 'Roulez 20 minutes au plus fort effort régulier, sur home-trainer ou route dégagée. Notez la puissance moyenne, et la fréquence cardiaque si vous avez un capteur.',
  },
  bikePulseTest: {
    title: 'Test cardio',
    purpose: 'Mesure votre pouls dans un effort dur, pour des cibles à votre mesure.',
    cues: 'Roulez 30 minutes en solo, au plus fort effort régulier. Notez la fréquence moyenne des 20 dernières.',
  },
  bikeRegular: {
    title: 'Sortie habituelle',
    purpose: 'Votre sortie de chaque semaine. Le reste s’organise autour.',
    cues: 'Roulez avec le groupe, à peu près à cet effort ; un jour facile, restez dans les roues.',
  },
};
