export const brick = {
  brickEasy: {
    title: 'Easy brick',
    purpose: 'Teaches your legs to run straight after riding.',
    cues: 'Lay out your shoes beforehand. Heavy legs pass after a few minutes.',
  },
  brickQuickFeet: {
    title: 'Quick-feet brick',
    purpose: 'Quick pedalling at the end of the ride helps you set off with quick steps.',
    cues: 'Spin a light gear at the end of the ride, then set off with short, quick steps.',
  },
  brickTempo: {
    title: 'Tempo brick',
    purpose: 'Practises the change of sport while you are working.',
    cues: 'Change quickly. Check your pace early, since it is usually faster than it feels.',
  },
  brickRehearsal: {
    title: 'Race rehearsal',
    purpose: 'Shows whether your speed and eating on the bike leave you able to run.',
    cues: 'Use your race kit, breakfast and food. If the run falls apart, plan to ride easier.',
  },
  brickRacePace: {
    title: 'Race-pace brick',
    purpose: 'The nearest that training comes to the race itself.',
    cues: 'Set up a transition and time it. Find your running pace in the first minute.',
  },
  brickMiniRace: {
    title: 'Race in miniature',
    purpose: 'Race effort runs unbroken from the end of the ride into the run.',
    cues: 'Wear your race kit. Drink before you get off, and be running within two minutes.',
  },
  brickRegular: {
    title: 'Regular ride and a run',
    purpose: 'Your own weekly ride, with a short run straight after it.',
    cues: 'Ride with your group, at about this effort. Have your shoes ready at the door.',
  },
  brickRunWalk: {
    title: 'Ride, then run/walk',
    purpose: 'A few gentle minutes on foot give your legs a second taste of running.',
    cues: 'Change your shoes and walk until your legs feel like your own. Then jog very slowly.',
  },
};
