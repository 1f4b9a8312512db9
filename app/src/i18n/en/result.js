export default {
  result: {
    title: 'Race result',
    yours: 'Your time',
    row: {
      confirmed: 'Your result: {{time}}',
      recorded: 'Did you finish in {{time}}?',
      unknown: 'Add your result',
    },
    parts: {
      finish: 'Finish time',
      swim: 'Swim',
      t1: 'Transition 1',
      bike: 'Bike',
      t2: 'Transition 2',
      run: 'Run',
    },
    partsHint: 'Legs and transitions are optional.',
    fromRecordings:
      'These times come from your recordings. If the official ones differ, correct them.',
    nothingRecorded:
      'No recording covers the whole race. Type your time, or import the recording and Tercet fills it in.',
    enter: 'Enter my time',
    confirm: 'Confirm',
    correct: 'Edit times',
    share: 'Share',
    saved: 'Result saved',
    remove: 'Remove result',
    removed: 'Result removed',
    forecast: {
      title: 'Against the forecast',
      faster: 'About {{gap}} faster than forecast',
      within: 'Just as forecast',
      slower: 'About {{gap}} over the forecast',
      expected: 'Forecast',
      estimated: 'That forecast rested on estimated thresholds.',
    },
    target: {
      met: 'You met your target of {{target}}, with {{gap}} to spare.',
      missed: 'Your target of {{target}} was {{gap}} away.',
    },
  },
  refusals: {
    impossibleResult: 'That time can’t be right for this distance. Write it as h:mm:ss.',
    resultLacksFinish: 'Enter your finish time.',
    resultParts:
      'The parts add up to {{sum}}. Correct one, or leave one time blank and Tercet works it out.',
  },
};
