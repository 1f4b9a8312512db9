export default {
  mainSet: {
    kept: 'Der Hauptteil bleibt ganz. Gekürzt werden die lockeren Teile.',
    none: 'Genauso locker, nur kürzer.',
    trimmed: 'Auch der Hauptteil wird kürzer: von {{from}} auf {{to}}.',
  },
  log: {
    markedDone: 'Abgehakt',
    unplanned: 'Außer Plan · {{time}}',
    other: '{{time}} Sonstiges',
  },
  exports: {
    cancelled: 'Tercet: nicht mehr geplant',
  },
};
