export default {
  mainSet: {
    kept: 'Vous gardez tout le corps de séance. Le temps est pris sur les parties faciles.',
    none: 'Le même effort facile, moins longtemps.',
    trimmed: 'Le corps de séance raccourcit aussi\u00a0: de {{from}} à {{to}}.',
  },
  log: {
    markedDone: 'Marquée faite',
    unplanned: 'Hors plan · {{time}}',
    other: '{{time}} autre',
  },
  exports: {
    cancelled: 'Tercet\u00a0: n’est plus prévu',
  },
};
