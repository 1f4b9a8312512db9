export default {
  result: {
    title: 'Résultat',
    yours: 'Votre temps',
    row: {
      confirmed: 'Votre résultat\u00a0: {{time}}',
      recorded: 'Avez-vous fini en {{time}}\u00a0?',
      unknown: 'Ajoutez votre résultat',
    },
    parts: {
      finish: 'Temps final',
      swim: 'Natation',
      t1: 'Transition 1',
      bike: 'Vélo',
      t2: 'Transition 2',
      run: 'Course',
    },
    partsHint: 'Les épreuves et les transitions sont facultatives.',
    fromRecordings:
      'Ces temps viennent de vos enregistrements. Corrigez-les si les temps officiels diffèrent.',
    nothingRecorded:
      'Aucun enregistrement ne couvre toute la course. Saisissez votre temps, ou importez l’enregistrement pour que Tercet le remplisse.',
    enter: 'Saisir mon temps',
    confirm: 'Confirmer',
    correct: 'Corriger',
    share: 'Partager',
    saved: 'Résultat enregistré',
    remove: 'Supprimer le résultat',
    removed: 'Résultat supprimé',
    forecast: {
      title: 'Face à la prévision',
      faster: 'Environ {{gap}} plus vite que prévu',
      within: 'Conforme à la prévision',
      slower: 'Environ {{gap}} de plus que prévu',
      expected: 'Prévision',
      estimated: 'Cette prévision reposait sur des seuils estimés.',
    },
    target: {
      met: 'Objectif de {{target}} atteint, avec {{gap}} d’avance.',
      missed: 'Il a manqué {{gap}} pour votre objectif de {{target}}.',
    },
  },
  refusals: {
    impossibleResult: 'Ce temps est impossible sur cette distance. Écrivez-le au format h:mm:ss.',
    resultLacksFinish: 'Saisissez votre temps final.',
    resultParts:
      'La somme des temps est de {{sum}}. Corrigez-en un, ou laissez-en un vide pour que Tercet le calcule.',
  },
};
