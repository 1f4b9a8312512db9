export const tuneUps = {
  tuneUpRun: {
    title: 'Course de préparation',
    purpose: 'Entraîne à la compétition et situe votre niveau à pied.',
    cues: 'Partez avec retenue. Ensuite, ajoutez votre résultat comme test de course.',
  },
  tuneUpBike: {
    title: 'Épreuve vélo de préparation',
    purpose: 'Travaille l’allure et le ravitaillement parmi d’autres cyclistes.',
    cues: 'Tenez votre propre effort, quoi que fassent les autres.',
  },
  tuneUpSwim: {
    title: 'Épreuve de nage de préparation',
    purpose: 'Travaille le départ et le parcours dans le peloton.',
    cues: 'Partez sur le côté pour avoir de l’espace. Orientez-vous par vous-même.',
  },
  tuneUpTriathlon: {
    title: 'Triathlon de préparation',
    purpose: 'Une répétition complète du matin de course, des transitions et de l’allure.',
    cues: 'Faites tout comme pour votre objectif principal et notez ce que vous changeriez.',
  },
};
