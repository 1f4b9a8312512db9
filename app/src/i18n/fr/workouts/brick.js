export const brick = {
  brickEasy: {
    title: 'Enchaînement facile',
    purpose: 'Apprend aux jambes à courir juste après le vélo.',
    cues: 'Préparez vos chaussures à l’avance. Les jambes lourdes passent en quelques minutes.',
  },
  brickQuickFeet: {
    title: 'Enchaînement en cadence',
    purpose: 'Pédaler vite en fin de vélo aide à partir à petits pas rapides.',
    cues: 'Moulinez en fin de vélo, puis partez à petits pas rapides.',
  },
  brickTempo: {
    title: 'Enchaînement tempo',
    purpose: 'Travaille le changement de sport en plein effort.',
    cues: 'Changez-vous vite. Vérifiez tôt l’allure : elle est souvent plus rapide qu’il n’y paraît.',
  },
  brickRehearsal: {
    title: 'Répétition générale',
    purpose: 'Montre si votre vitesse et votre alimentation à vélo vous laissent de quoi courir.',
    cues: 'Tenue, petit-déjeuner et alimentation du jour J. Si la course à pied coince, prévoyez de rouler moins fort.',
  },
  brickRacePace: {
    title: 'Enchaînement à allure course',
    purpose: 'La séance la plus proche de la course elle-même.',
    cues: 'Installez une transition et chronométrez-la. Trouvez votre allure dès la première minute.',
  },
  brickMiniRace: {
    title: 'Course en miniature',
    purpose: 'L’effort de course se poursuit sans pause, de la fin du vélo à la course à pied.',
    cues: 'Portez votre tenue de course. Buvez avant de descendre et repartez en moins de deux minutes.',
  },
  brickRegular: {
    title: 'Sortie habituelle, puis course',
    purpose: 'Votre sortie de chaque semaine, suivie aussitôt d’une courte course.',
    cues: 'Roulez avec le groupe, à peu près à cet effort. Préparez vos chaussures à la porte.',
  },
  brickRunWalk: {
    title: 'Vélo, puis course-marche',
    purpose: 'Quelques minutes douces à pied offrent une deuxième course à vos jambes.',
    cues: 'Changez de chaussures et marchez jusqu’à retrouver vos jambes. Puis trottinez très lentement.',
  },
};
