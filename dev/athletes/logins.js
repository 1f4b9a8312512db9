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
];
