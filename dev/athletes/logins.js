export const SAMPLE_LOGINS = [
  {
    subject: 'sam',
    name: 'Sam Okafor',
    about: 'A half-distance plan under way, and a year of training',
    sample: { years: 1 },
  },
  {
    subject: 'noor',
    name: 'Noor Lindqvist',
    about: 'The same plan, and 10,000 activities over ten years',
    sample: { years: 10, activityCount: 10_000 },
  },
  {
    subject: 'ines',
    name: 'Inês Duarte',
    about: 'Two 70.3s, the first in three weeks; club sessions, and ten hours at most',
    sample: { who: 'clubRacer' },
    premium: true,
  },
  {
    subject: 'marek',
    name: 'Marek Novák',
    about: 'Works shifts every other week, and records with a watch',
    sample: { who: 'shiftWorker' },
    connects: 'health',
  },
  {
    subject: 'lea',
    name: 'Léa Fontaine',
    about: 'In the second week toward a first sprint, with only a phone',
    sample: { who: 'firstTimer' },
  },
];
