export default {
  recovery: {
    title: 'Recovery signs',
    about: 'Heart rate variability, resting heart rate and sleep',
    hint: 'When two are off your usual, Tercet offers an easier day. The readings stay on this phone, and switching off erases them. They diagnose nothing.',
    ms: 'ms',
    kinds: {
      hrv: 'Heart rate variability, 7\u00a0days',
      restingHr: 'Resting heart rate',
      sleep: 'Last night’s sleep',
    },
    remarks: {
      unread: 'No recent readings',
      learning: 'Your usual is known after three weeks',
      usual: 'Fine. Your usual is {{usual}}',
      hrv: 'Below your usual {{usual}}',
      restingHr: 'Above your usual {{usual}}',
      sleep: 'Well short of your usual {{usual}}',
    },
    problems: {
      healthDenied:
        'Access was denied. In {{name}}, let Tercet read heart rate variability, resting heart rate and sleep.',
      healthEmpty:
        '{{name}} shows no recent readings. They come from a watch or ring worn at night. If you wear one, check that Tercet may read them.',
    },
    trend: {
      title: 'Recovery trend',
      kinds: { hrv: 'HRV', restingHr: 'Resting HR', sleep: 'Sleep' },
      lines: { hrv: '7-day average', restingHr: 'Each day', sleep: 'Hours each night' },
      limit: 'Where it becomes a sign',
      empty: 'No such readings in the last twelve weeks.',
      off: 'See how your heart rate variability, resting heart rate and sleep answer your training.',
      setUp: 'Set up recovery signs',
    },
  },
};
