export default {
  season: {
    title: 'Votre saison',
    detail: 'Toutes vos courses, et le plan suivant',
    chart: 'Votre saison · jusqu’à {{time}} par semaine',
    waits:
      'Prend le relais tout seul le {{date}}, après «\u00a0{{race}}\u00a0». Il commence par de la récupération et part de votre forme du moment.',
    ready: 'Un plan est prêt',
    follow: 'Suivre «\u00a0{{race}}\u00a0»',
    nothingLogged: 'La course a eu lieu le {{date}}. Aucune séance de ce plan n’a été enregistrée.',
    archiveLater:
      'Il ne sera archivé qu’une fois votre nouveau plan créé, et restera lisible avec tout ce que vous avez fait.',
    delete: 'Supprimer «\u00a0{{race}}\u00a0»',
    deleteTitle: 'Supprimer «\u00a0{{race}}\u00a0»\u00a0?',
    deleteMessage:
      'Ses séances et ses résultats disparaissent, y compris les séances seulement marquées faites. Les activités enregistrées restent.',
    deleted: 'Plan supprimé',
  },
  noRace: {
    title: 'Pas encore de course',
    hasRace: 'J’ai une course',
    name: 'Entraînement de base',
    intro:
      'Douze semaines régulières à votre volume actuel, sans affûtage ni compte à rebours. Choisissez une course quand vous voulez.',
    focus: 'Priorité',
    focusHint: 'Le sport prioritaire reçoit environ la moitié de vos séances.',
    allThree: 'Les trois',
    choose: 'Vous construisez votre base. Choisissez une course à tout moment.',
    keepTraining: 'Pas encore de course\u00a0: continuer',
    ended: 'Vos {{weeks}} semaines ont pris fin le {{date}}.',
  },
};
