export const bike = {
  bikeRecovery: {
    title: 'Recovery spin',
    purpose: 'Moves blood through tired legs and asks nothing of them.',
    cues: 'Small gear, flat road, hardly any pressure on the pedals.',
  },
  bikeEndurance: {
    title: 'Endurance ride',
    purpose: 'Gentle, steady riding teaches your body to keep going for longer.',
    cues: 'Keep an even pressure on the pedals, and coast as little as you can.',
  },
  bikeCadence: {
    title: 'Cadence ride',
    purpose: 'Turning a light gear quickly makes your pedalling smoother.',
    cues: 'Spin at 100 to 110 rpm in a light gear. Ease off if you bounce in the saddle.',
  },
  bikeSkills: {
    title: 'Handling skills',
    purpose: 'Confident cornering and drinking save time and keep you safe.',
    cues: 'Practise away from traffic. Brake before the bend, and look through it.',
  },
  bikeSprints: {
    title: 'Ride with sprints',
    purpose: 'A few seconds of sprinting keep your legs quick without tiring them.',
    cues: 'Sprint on a clear road, then ride very easily until your breath is back.',
  },
  bikePosition: {
    title: 'Race-position ride',
    purpose: 'Gets your back and neck used to the position that you will race in.',
    cues: 'Stay low with loose shoulders. Sit up for traffic and junctions.',
  },
  bikeTempo: {
    title: 'Tempo ride',
    purpose: 'Brisk stretches train your legs to push for a long time.',
    cues: 'Firm and steady, at 85 to 95 rpm. Keep your upper body still.',
  },
  bikeBigGear: {
    title: 'Big-gear strength',
    purpose: 'Slow, forceful pedalling builds strength for hills and headwinds.',
    cues: 'Stay seated at 55 to 65 rpm. Shift down if your knees complain.',
  },
  bikeProgression: {
    title: 'Progression ride',
    purpose: 'Teaches you to hold back early and ride your best at the end.',
    cues: 'Raise the effort in one smooth step, then keep it level.',
  },
  bikeRaceRhythm: {
    title: 'Race-rhythm ride',
    purpose: 'Settles your race effort into your legs.',
    cues: 'Ride in your race position. Keep the effort level over every rise.',
  },
  bikeRaceStretch: {
    title: 'Unbroken race effort',
    purpose: 'One long stretch shows whether your race effort is one that you can keep.',
    cues: 'Stay in your race position, and drink without easing off. Finish able to do it again.',
  },
  bikeSurges: {
    title: 'Threshold tasters',
    purpose: 'Short, hard efforts prepare you for longer ones.',
    cues: 'Roll into each effort without sprinting. Spin lightly in between.',
  },
  bikeHills: {
    title: 'Climbing repeats',
    purpose: 'Builds strength, and the judgement to pace a climb.',
    cues: 'Stay seated and start gently. With no hill, use a headwind or a trainer.',
  },
  bikeThreshold: {
    title: 'Threshold intervals',
    purpose: 'Hard, even efforts raise the speed that you can hold for an hour.',
    cues: 'Keep every effort even. The last should be hard but never in doubt.',
  },
  bikeOverUnders: {
    title: 'Over-unders',
    purpose: 'Teaches you to get over a short burst while still riding hard.',
    cues: 'After each surge, go back to threshold, not below it.',
  },
  bikeSustained: {
    title: 'Sustained threshold',
    purpose: 'Long efforts train your legs and your mind to stay on the task.',
    cues: 'Use a road without stops, or a trainer. Think only of the next five minutes.',
  },
  bikeVo2: {
    title: 'VO₂ max ride',
    purpose: 'A few very hard minutes strengthen your heart, so other riding feels easier.',
    cues: 'Keep the cadence high. Don’t make the first effort your best.',
  },
  bikePyramid: {
    title: 'Power pyramid',
    purpose: 'Mixes short and long efforts, as a hilly course does.',
    cues: 'Save something for the long one in the middle.',
  },
  bikeThirties: {
    title: 'Thirty-thirties',
    purpose: 'Quick bursts prepare you for corners, overtaking and short climbs.',
    cues: 'Get up to speed fast, and keep pedalling through the easy halves.',
  },
  bikeRaceRepeats: {
    title: 'Race-effort intervals',
    purpose: 'Rehearses the effort of your race until you can judge it by feel.',
    cues: 'Use your race bike and position. Drink in each recovery.',
  },
  bikeTimeTrial: {
    title: 'Practice time trial',
    purpose: 'Race effort with no breaks teaches you to spread it evenly.',
    cues: 'Use a road without stops, or a trainer. Hold back for the first three minutes.',
  },
  bikeLong: {
    title: 'Long ride',
    purpose: 'The week’s biggest dose of endurance.',
    cues: 'Keep the climbs easy. Beyond 90 minutes, eat something every half hour.',
  },
  bikeLongHills: {
    title: 'Hilly long ride',
    purpose: 'Adds climbing strength to a long day in the saddle.',
    cues: 'Climb seated at a steady effort. Eat and drink on the flat.',
  },
  bikeLongTempo: {
    title: 'Long ride with tempo',
    purpose: 'Brisk stretches inside a long ride make you harder to tire.',
    cues: 'Eat before each block, and ride easily between them.',
  },
  bikeLongFinish: {
    title: 'Long ride, strong finish',
    purpose: 'Practises riding well when you are already tired.',
    cues: 'If you can’t lift the effort at the end, eat more next time.',
  },
  bikeRehearsal: {
    title: 'Race rehearsal ride',
    purpose: 'Tries out the speed, food and kit that you plan for race day.',
    cues: 'Use your race kit and race food, on roads like the course.',
  },
  bikeSharpener: {
    title: 'Race-week ride',
    purpose: 'Keeps the feel of race effort while fatigue drains away.',
    cues: 'Stop while you feel good. No fitness is gained this week, only freshness.',
  },
  bikeOpener: {
    title: 'Pre-race spin',
    purpose: 'Wakes your legs up and proves that the bike is ready.',
    cues: 'Go through every gear, and check brakes and tyres.',
  },
  bikePowerTest: {
    title: 'FTP test',
    purpose: 'Measures how hard you can ride, so that your targets fit you.',
    cues: 'Ride 20 minutes as hard as you can hold evenly, on a trainer or a clear road. Note your average power, and your heart rate if you have a sensor.',
  },
  bikePulseTest: {
    title: 'Heart-rate test',
    purpose: 'Measures your pulse in a hard ride, so that your targets fit you.',
    cues: 'Ride 30 minutes alone, as hard as you can hold evenly. Note your average heart rate over the last 20.',
  },
  bikeRegular: {
    title: 'Regular ride',
    purpose: 'Your own weekly ride. The rest of the week is planned around it.',
    cues: 'Ride with your group, at about this effort; on an easy day, stay in the wheels.',
  },
};
