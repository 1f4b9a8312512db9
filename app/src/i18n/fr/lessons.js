export default {
  lesson: {
    label: 'Bon à savoir',
    dismiss: 'C’est noté',
  },
  lessons: {
    kitTriathlon: {
      title: 'Le matériel nécessaire',
      text: 'Des lunettes et un maillot, un vélo en bon état, un casque et des chaussures de course confortables suffisent. Empruntez ou louez le reste, et n’achetez que ce qui vous manque.',
    },
    kitRun: {
      title: 'Le matériel nécessaire',
      text: 'Il vous faut des chaussures tout de suite confortables, avec un pouce de marge devant les orteils. Habillez-vous comme s’il faisait bien plus doux, et portez une lampe la nuit.',
    },
    kitBike: {
      title: 'Le matériel nécessaire',
      text: 'Tout vélo en bon état convient, avec un casque, un éclairage, un bidon et un cuissard. Réglez la selle pour que le genou reste un peu plié, pédale en bas.',
    },
    kitSwim: {
      title: 'Le matériel nécessaire',
      text: 'Il vous faut un maillot ajusté, un bonnet et des lunettes qui tiennent un instant sans l’élastique. La plupart des piscines prêtent des planches\u00a0: demandez avant d’acheter.',
    },
    easy: {
      title: 'Facile veut dire facile',
      text: 'La plupart des séances doivent sembler presque trop douces. C’est ainsi que le corps gagne en endurance sans se blesser\u00a0: ralentissez dès que le souffle manque.',
    },
    pain: {
      title: 'Courbature ou blessure\u00a0?',
      text: 'Une courbature diffuse qui passe en bougeant est normale. Arrêtez si la douleur est vive, d’un seul côté ou change votre geste, et consultez si elle dure. Une douleur à la poitrine ou un malaise demande une aide médicale immédiate.',
    },
    pool: {
      title: 'Partager une ligne d’eau',
      text: 'Choisissez la ligne qui correspond à votre vitesse et suivez son sens de circulation. Reposez-vous dans le coin et laissez passer les plus rapides au mur.',
    },
    road: {
      title: 'Avant chaque sortie',
      text: 'Vérifiez les pneus et les freins, et prenez votre téléphone et un peu d’argent. Le trafic passe toujours avant la séance\u00a0: écourtez un effort à chaque carrefour.',
    },
    missed: {
      title: 'Si vous manquez une séance',
      text: 'Laissez-la filer, sans doubler le lendemain. La forme vient de nombreuses semaines ordinaires, et votre plan suit ce que vous avez vraiment fait.',
    },
    rest: {
      title: 'Le repos, c’est aussi l’entraînement',
      text: 'On progresse entre les séances, pas pendant. Voilà pourquoi certaines semaines sont plus légères\u00a0: n’y ajoutez rien et dormez autant que possible.',
    },
    test: {
      title: 'Votre premier test',
      text: 'On ne rate pas un test\u00a0: il sert seulement à ajuster vos cibles. Partez moins vite que vous ne le voudriez, restez régulier et saisissez le résultat ensuite.',
    },
    brick: {
      title: 'Votre premier enchaînement',
      text: 'Un enchaînement, c’est du vélo aussitôt suivi d’une course. Préparez vos chaussures et un endroit sûr pour le vélo. Les jambes seront raides quelques minutes\u00a0: partez à petits pas.',
    },
    food: {
      title: 'Manger et boire',
      text: 'Jusqu’à une heure, l’eau suffit. Au-delà, prenez une banane, un gel ou une boisson énergétique toutes les 30 à 40 minutes, et un repas peu après. Essayez à l’entraînement ce que vous mangerez en course.',
    },
    puncture: {
      title: 'Réparer une crevaison chez soi',
      text: 'Emportez une chambre à air, deux démonte-pneus et une pompe. Changez une chambre une fois au chaud, pour ne pas découvrir cela au bord de la route.',
    },
    weather: {
      title: 'Chaleur, froid et vent',
      text: 'Par mauvais temps, gardez l’effort et oubliez l’allure. Quand il fait chaud, sortez tôt et buvez plus. Restez à l’abri en cas de verglas ou d’orage.',
    },
    openWater: {
      title: 'L’eau libre en sécurité',
      text: 'Ne nagez jamais seul\u00a0: choisissez un site surveillé, un bonnet vif et une bouée. Entrez lentement, car le froid coupe le souffle. En cas de panique, mettez-vous sur le dos, flottez et levez un bras.',
    },
    transitions: {
      title: 'Les transitions',
      text: 'Disposez vos affaires dans l’ordre et répétez chez vous. Attachez le casque avant de toucher le vélo, et ne l’ouvrez qu’une fois le vélo reposé. Montez après la ligne marquée et descendez avant.',
    },
    pacing: {
      title: 'Partez lentement',
      text: 'Presque tous les débutants partent trop vite, car l’excitation masque l’effort. Prévoyez un premier tiers facile, et regardez dès maintenant le parcours et le règlement.',
    },
    raceWeek: {
      title: 'La semaine de course',
      text: 'L’entraînement est fait, et se sentir lourd ou nerveux est normal. N’essayez ni matériel ni aliment nouveau. Faites votre sac deux jours avant, déjeunez trois heures avant le départ et arrivez tôt.',
    },
  },
};
