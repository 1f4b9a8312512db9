export default {
  mainSet: {
    kept: 'You keep the whole main set. The time comes off the easy parts.',
    none: 'The same easy effort, for less time.',
    trimmed: 'The main set gets shorter too: from {{from}} to {{to}}.',
  },
  log: {
    markedDone: 'Marked done',
    unplanned: 'Not in this plan · {{time}}',
    other: '{{time}} other',
  },
  exports: {
    cancelled: 'Tercet: no longer planned',
  },
};
