const face = (title, week) => ({
  label: 'Today',
  title,
  detail: 'Run · 45 min',
  color: '#1fb16b',
  profile: [],
  week,
});

export const TIMELINE = {
  days: {
    '2027-01-12': face('Tempo run', {
      done: 2,
      planned: 6,
      count: '2/6',
      caption: 'this week',
      spoken: '2 of 6',
    }),
    '2027-01-13': face('Rest day', null),
  },
  otherwise: face('Open Tercet', null),
};
