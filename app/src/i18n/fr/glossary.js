export default {
  glossary: {
    title: 'En clair',
    stepHint: 'Touchez une étape pour en lire l’explication.',
    allOut:
      'C’est un test\u00a0: allez aussi fort que possible sans faiblir. Partez un peu moins vite que vous ne le voudriez et donnez le reste à la fin.',
    zones: {
      Z1: 'La zone 1 est le plus doux des six niveaux d’effort. Elle doit sembler presque trop lente.',
      Z2: 'La zone 2 est le deuxième des six niveaux d’effort\u00a0: le souffle est calme et vous pourriez continuer longtemps. L’essentiel de la forme se construit ici.',
      Z3: 'La zone 3 est le troisième des six niveaux d’effort\u00a0: soutenu, avec un souffle plus profond. Elle demande de la concentration, sans faire mal.',
      Z4: 'La zone 4 est le quatrième des six niveaux d’effort\u00a0: le plus dur que vous teniez régulièrement. Vous devez finir chaque répétition en pouvant en faire une autre.',
      Z5: 'La zone 5 est le cinquième des six niveaux d’effort et ne se tient que quelques minutes. Le souffle y est à son maximum.',
      Z6: 'La zone 6 est le plus dur des six niveaux d’effort, pour une minute au plus. Prenez tout le repos après chaque effort.',
    },
  },
  terms: {
    effort: {
      title: 'Effort',
      text: 'La difficulté ressentie, de 1 pour une promenade à 10 pour tout donner. Elle ne demande aucun appareil et reste le meilleur guide les jours de chaleur ou de fatigue.',
    },
    zone: {
      title: 'Zones, Z1 à Z6',
      text: 'Six niveaux d’effort, de Z1, très facile, à Z6, à fond. Touchez une étape de la séance pour savoir ce que vous devez ressentir.',
    },
    pace: {
      title: 'Allure',
      text: 'Le temps mis pour un kilomètre ou un mile, ou pour 100 mètres ou yards dans l’eau. Plus le nombre est petit, plus c’est rapide.',
    },
    power: {
      title: 'Puissance',
      text: 'La force mise dans le pédalage, en watts (W). Elle demande un capteur ou un home-trainer connecté, et ne dépend ni du vent ni des côtes.',
    },
    heartRate: {
      title: 'Fréquence cardiaque',
      text: 'Votre pouls, en battements par minute (bpm). Il met une ou deux minutes à suivre l’effort et monte avec la chaleur et la fatigue.',
    },
    threshold: {
      title: 'Seuil',
      text: 'L’effort le plus dur que vous pourriez tenir environ une heure. Juste en dessous, on fatigue lentement, et au-dessus très vite.',
    },
    ftp: {
      title: 'FTP',
      text: 'La puissance au seuil\u00a0: les watts que vous pourriez tenir environ une heure à vélo. Vos cibles à vélo en découlent.',
    },
    css: {
      title: 'CSS',
      text: 'La vitesse critique de nage\u00a0: l’allure que vous tiendriez en course 20 à 30 minutes. Vos cibles de natation en découlent.',
    },
    tempo: {
      title: 'Tempo',
      text: 'Un effort soutenu et régulier, entre facile et dur. Vous travaillez, mais pourriez continuer bien au-delà de ce qui est demandé.',
    },
    vo2max: {
      title: 'VO₂ max, VMA, PMA',
      text: 'Le maximum d’oxygène que le corps peut utiliser, atteint à la vitesse VMA ou à la puissance PMA. Quelques minutes très dures l’élèvent, et toute allure plus lente devient plus facile.',
    },
    intervals: {
      title: 'Intervalles et répétitions',
      text: 'Des efforts suivis chacun d’un repos ou d’un passage facile. «\u00a04 × 3 min\u00a0» signifie trois minutes d’effort, quatre fois.',
    },
    mainSet: {
      title: 'Corps de séance',
      text: 'La partie essentielle de la séance. L’échauffement y prépare le corps, et le retour au calme fait redescendre le pouls.',
    },
    racePace: {
      title: 'Allure de course',
      text: 'L’effort que vous comptez tenir le jour de la course. Par petits morceaux, il peut sembler facile, mais n’accélérez pas.',
    },
    cadence: {
      title: 'Cadence',
      text: 'Le rythme auquel tournent vos jambes. À vélo, on le compte en tours de pédale par minute (tr/min), et à pied en pas.',
    },
    brick: {
      title: 'Enchaînement',
      text: 'Une sortie à vélo aussitôt suivie d’une course, comme en triathlon. Les jambes sont lourdes au début, et un peu moins à chaque fois.',
    },
    transition: {
      title: 'Transition',
      text: 'Le passage d’un sport au suivant, et l’endroit où attend votre matériel. En course, le chrono continue.',
    },
    fartlek: {
      title: 'Fartlek',
      text: '«\u00a0Jeu de vitesse\u00a0» en suédois. Vous alternez course rapide et facile sans jamais vous arrêter.',
    },
    surge: {
      title: 'Relance',
      text: 'Une accélération brève et progressive. Ensuite, vous reprenez l’allure d’avant, sans vous arrêter.',
    },
    ladder: {
      title: 'Échelles et pyramides',
      text: 'Dans une échelle, chaque effort est plus court que le précédent. Dans une pyramide, ils s’allongent puis raccourcissent.',
    },
    timeTrial: {
      title: 'Contre-la-montre',
      text: 'Rouler seul contre le chrono, sans s’abriter derrière personne. Tout l’art est de répartir son effort.',
    },
    trainer: {
      title: 'Home-trainer',
      text: 'Un support qui permet de pédaler chez soi sur son vélo. Un vélo de salle convient aussi.',
    },
    fuel: {
      title: 'Ravitaillement',
      text: 'Les sucres pris pendant l’effort\u00a0: banane, gel ou boisson énergétique. Ils comptent au-delà de 75 minutes environ.',
    },
    catch: {
      title: 'Appui',
      text: 'Le début du mouvement de bras, quand la main et l’avant-bras prennent l’eau. Un bon appui la pousse vers l’arrière, pas vers le bas.',
    },
    rotation: {
      title: 'Roulis',
      text: 'En crawl, le corps roule un peu d’un côté à l’autre à chaque mouvement. Cela allonge le geste et facilite la respiration.',
    },
    towFloat: {
      title: 'Bouée de nage',
      text: 'Une bouée gonflable de couleur vive, attachée à la taille en eau libre. Elle vous rend visible et permet de vous reposer.',
    },
    tuneUp: {
      title: 'Course de préparation',
      text: 'Une petite course sur le chemin de la principale. Elle sert à s’exercer\u00a0: le résultat compte moins que ce qu’on y apprend.',
    },
  },
};
