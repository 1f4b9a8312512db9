export default {
  season: {
    title: 'Your season',
    detail: 'All your races, and the next plan',
    chart: 'Your season · up to {{time}} a week',
    waits:
      'Takes over by itself on {{date}}, after “{{race}}”. It starts with recovery and builds on your fitness then.',
    ready: 'A plan is ready',
    follow: 'Follow “{{race}}”',
    nothingLogged: 'Race day was {{date}}. No session of this plan was logged.',
    archiveLater:
      'It is archived only once your new plan is made, and stays readable with all you have done.',
    delete: 'Delete “{{race}}”',
    deleteTitle: 'Delete “{{race}}”?',
    deleteMessage:
      'Its sessions and results go with it, also the sessions that you only marked Done. Recorded activities stay.',
    deleted: 'Plan deleted',
  },
  noRace: {
    title: 'No race yet',
    hasRace: 'I have a race',
    name: 'Base training',
    intro:
      'Twelve steady weeks at the hours you train now, with no taper and no countdown. Choose a race whenever you like.',
    focus: 'Focus',
    focusHint: 'A focus sport gets about half of your sessions.',
    allThree: 'All three',
    choose: 'Building your base. Choose a race any time.',
    keepTraining: 'No race yet: keep training',
    ended: 'Your {{weeks}} weeks ended on {{date}}.',
  },
};
