export const swim = {
  swimFirstLengths: {
    title: 'First lengths',
    purpose: 'Builds calm, unhurried swimming, a little further each time.',
    cues: 'Swim only where a lifeguard or teacher watches, and rest as long as you need. Lessons are the fastest way forward.',
  },
  swimWaterConfidence: {
    title: 'Water confidence',
    purpose: 'Floating and breathing well come before any speed.',
    cues: 'Stay where you can stand or reach the side, with a lifeguard or teacher near. Breathe out under water.',
  },
  swimRecovery: {
    title: 'Recovery swim',
    purpose: 'Loosens your whole body and keeps your feel for the water.',
    cues: 'Long, lazy strokes. Ignore the clock.',
  },
  swimCatch: {
    title: 'Catch technique',
    purpose: 'A better hold on the water takes you further with each stroke.',
    cues: 'Point your fingertips down and keep the elbow high. Press the water back, not down.',
  },
  swimBalance: {
    title: 'Balance and rotation',
    purpose: 'A level body that rolls well meets far less resistance.',
    cues: 'Look at the bottom and keep one goggle in the water when you breathe.',
  },
  swimStrokeCount: {
    title: 'Stroke count',
    purpose: 'Counting strokes shows you what makes your swimming efficient.',
    cues: 'Count the first length, then try for one fewer at the same speed.',
  },
  swimKickAndPull: {
    title: 'Kick and pull',
    purpose: 'Works legs and arms apart, so that each gets your full attention.',
    cues: 'Kick from the hips with loose ankles. With the pull buoy, keep rolling.',
  },
  swimEasy: {
    title: 'Easy swim',
    purpose: 'Relaxed repeats turn good technique into habit.',
    cues: 'Breathe out steadily under water. Push off each wall long and narrow.',
  },
  swimOpenWaterSkills: {
    title: 'Open-water skills',
    purpose: 'Practises finding your way and turning without walls, in the safety of the pool.',
    cues: 'Lift only your eyes to sight, then turn to breathe. Turn without touching the wall.',
  },
  swimTempo: {
    title: 'Tempo swim',
    purpose: 'Brisk lengths with short rests raise the speed that feels comfortable.',
    cues: 'Find a rhythm and swim every repeat in the same time.',
  },
  swimPullStrength: {
    title: 'Pull strength',
    purpose: 'Builds arms and shoulders that last to the final buoy.',
    cues: 'Use a pull buoy. Add small paddles only if your shoulders feel good.',
  },
  swimGears: {
    title: 'Through the gears',
    purpose: 'Teaches you to tell easy, steady and fast apart.',
    cues: 'Get faster by pulling more firmly, not by shortening your stroke.',
  },
  swimRaceRhythm: {
    title: 'Race-rhythm swim',
    purpose: 'Settles the pace that you will hold on race day.',
    cues: 'Sight twice a length, without breaking your rhythm.',
  },
  swimFifties: {
    title: 'Brisk fifties',
    purpose: 'Short swims let you go fast without your stroke falling apart.',
    cues: 'Keep the rests honest and the times even.',
  },
  swimHundreds: {
    title: 'CSS hundreds',
    purpose: 'Hard, even swims with short rests raise the speed that you can keep up.',
    cues: 'The first few should feel easy. Hold the same time to the end.',
  },
  swimPyramid: {
    title: 'CSS pyramid',
    purpose: 'One pace over changing distances sharpens your judgement.',
    cues: 'Don’t rush the short ones. Check your time at each hundred.',
  },
  swimThreshold: {
    title: 'Long CSS repeats',
    purpose: 'Trains you to keep your stroke together as you tire.',
    cues: 'Start calmly. When it gets hard, think of a long stroke and a full breath out.',
  },
  swimSpeed: {
    title: 'Speed set',
    purpose: 'Short, very fast swims make your race speed feel gentler.',
    cues: 'Take all the rest. Fast means a firm hold on the water, not thrashing.',
  },
  swimRaceStarts: {
    title: 'Race starts',
    purpose: 'Practises a fast start, and settling down after it.',
    cues: 'Start without the wall. As you settle, breathe out long and slowly.',
  },
  swimBrokenRace: {
    title: 'Broken race',
    purpose: 'Race pace in long pieces, with just enough rest to check your time.',
    cues: 'Swim the last piece as fast as the first, and sight as you will on the day.',
  },
  swimEndurance: {
    title: 'Endurance swim',
    purpose: 'Long, even repeats make the race distance feel ordinary.',
    cues: 'Give each repeat one thought: breath, catch or rotation.',
  },
  swimLadder: {
    title: 'Endurance ladder',
    purpose: 'The repeats get shorter and a little quicker as you tire.',
    cues: 'Hold back on the long ones, so that you can lift the short ones.',
  },
  swimNegativeSplits: {
    title: 'Negative splits',
    purpose: 'Cures the habit of starting too fast.',
    cues: 'Swim the second half of each repeat slightly faster than the first.',
  },
  swimContinuous: {
    title: 'Continuous swim',
    purpose: 'Proves that you can keep going with no wall to rest on.',
    cues: 'Start very gently. If you need a break, slow down instead of stopping.',
  },
  swimRehearsal: {
    title: 'Distance rehearsal',
    purpose: 'A long swim without a stop, so that race day is no leap.',
    cues: 'Start slower than feels right, and don’t rest at the wall. If you get breathless, swim a length of breaststroke and carry on.',
  },
  swimOpenWater: {
    title: 'Open-water swim',
    purpose: 'Gets you used to the wetsuit, the cold and finding your way.',
    cues: 'Never swim alone: use a supervised venue, a bright cap and a tow float. If there is none, swim this in the pool.',
  },
  swimSharpener: {
    title: 'Race-week swim',
    purpose: 'Keeps your feel for the water and for race pace.',
    cues: 'Wear your race goggles. Get out while you still feel smooth.',
  },
  swimOpener: {
    title: 'Pre-race swim',
    purpose: 'Loosens your shoulders and calms your nerves.',
    cues: 'If you can see the course, pick out landmarks to sight on.',
  },
  swimTest: {
    title: 'CSS test',
    purpose: 'Measures how fast you can swim, so that your targets fit you.',
    cues: 'Swim the 400 and the 200 as fast as you can hold evenly, each from a push. Note both times.',
  },
  swimRegular: {
    title: 'Regular swim',
    purpose: 'Your own weekly swim. The rest of the week is planned around it.',
    cues: 'Swim your club’s set, at about this effort; on an easy day, move down a lane.',
  },
};
