export const tuneUps = {
  tuneUpRun: {
    title: 'Tune-up run race',
    purpose: 'Practises racing, and shows where your running stands.',
    cues: 'Start with restraint. Afterwards, add your result as a run test.',
  },
  tuneUpBike: {
    title: 'Tune-up bike race',
    purpose: 'Practises pacing and fuelling among other riders.',
    cues: 'Ride your own effort, whatever the others do.',
  },
  tuneUpSwim: {
    title: 'Tune-up swim race',
    purpose: 'Practises a start and a course in a crowd.',
    cues: 'Start at the side if you want clear water. Sight for yourself.',
  },
  tuneUpTriathlon: {
    title: 'Tune-up triathlon',
    purpose: 'A full practice of race morning, transitions and pacing.',
    cues: 'Do everything as you will in your main race, and note what you would change.',
  },
};
