export const run = {
  runWalk: {
    title: 'Run and walk',
    purpose: 'Walk breaks let your bones and tendons catch up with your lungs.',
    cues: 'Jog slowly enough to talk. Take every break, even when you don’t need it.',
  },
  runWalkWaves: {
    title: 'Run-walk waves',
    purpose: 'Longer jogs while you are fresh, shorter ones as you tire.',
    cues: 'Keep your steps short and quiet. Walk briskly in between.',
  },
  runRecovery: {
    title: 'Recovery jog',
    purpose: 'Loosens tired legs without adding to their fatigue.',
    cues: 'It should feel too slow. Choose flat, soft ground.',
  },
  runEasy: {
    title: 'Easy run',
    purpose: 'Gentle running builds the stamina that all faster running needs.',
    cues: 'Stay at a pace where you can speak in whole sentences. Slow down on hills.',
  },
  runStrides: {
    title: 'Easy run with strides',
    purpose: 'A few quick bursts keep your stride lively at almost no cost.',
    cues: 'Build smoothly to fast, never to a sprint. Keep your face and shoulders loose.',
  },
  runCadence: {
    title: 'Light-feet run',
    purpose: 'Quicker, shorter steps soften each landing and waste less energy.',
    cues: 'Raise your step rate a little without speeding up. Land under your hips.',
  },
  runHillSprints: {
    title: 'Hill sprints',
    purpose: 'Very short sprints uphill strengthen calves and hips.',
    cues: 'Find a steep slope and hold back on the first. Walk down, and start each one fresh.',
  },
  runTempoBlocks: {
    title: 'Tempo blocks',
    purpose: 'Brisk stretches with breaks raise the pace that feels easy.',
    cues: 'You can still say a few words. Run the last block like the first.',
  },
  runProgression: {
    title: 'Progression run',
    purpose: 'Teaches you to start patiently and finish strongly.',
    cues: 'Ease into the faster part. End with the feeling that you could go on.',
  },
  runTempo: {
    title: 'Tempo run',
    purpose: 'One unbroken effort trains your stamina and your concentration.',
    cues: 'Choose a route with no stops. Settle into a rhythm and hold it.',
  },
  runRaceRhythm: {
    title: 'Race-rhythm run',
    purpose: 'Makes your race pace so familiar that you can find it without a watch.',
    cues: 'Wear your race shoes. It will feel easy today; don’t go faster.',
  },
  runRaceFinish: {
    title: 'Race-pace finish',
    purpose: 'Practises finding race pace when your legs are no longer fresh.',
    cues: 'Run the first part truly easily, then settle into the pace and go no faster.',
  },
  runFartlek: {
    title: 'Fartlek',
    purpose: 'Playful changes of pace prepare you for the longer efforts to come.',
    cues: 'Run the efforts briskly but in control. Keep jogging between them.',
  },
  runHills: {
    title: 'Hill repeats',
    purpose: 'Strengthens your legs and heart, with less pounding than speed on the flat.',
    cues: 'Stand tall and drive your arms. Jog back down gently.',
  },
  runCruise: {
    title: 'Cruise intervals',
    purpose: 'Short breaks let you run hard for longer than you could in one go.',
    cues: 'Comfortably hard, never racing. If the breaks feel too short, slow down.',
  },
  runLadder: {
    title: 'Descending ladder',
    purpose: 'Hard running in which each effort is shorter than the last.',
    cues: 'Be patient on the first. Save your best form for the last.',
  },
  runThreshold: {
    title: 'Threshold run',
    purpose: 'Two long efforts raise the pace that you can hold for an hour.',
    cues: 'Start at the slower end of the range. Breathe deeply and evenly.',
  },
  runVo2: {
    title: 'VO₂ max intervals',
    purpose: 'A few very hard minutes strengthen your heart, so every slower pace feels easier.',
    cues: 'Run them all at the same speed. Stop early if your form falls apart.',
  },
  runSpeed: {
    title: 'Speed repeats',
    purpose: 'Short, fast runs with long rests teach you to waste less energy.',
    cues: 'Fast and relaxed, on a track or a smooth path. Take the whole recovery.',
  },
  runRaceRepeats: {
    title: 'Race-pace repeats',
    purpose: 'Rehearses the exact speed of your race, in pieces that you recover from.',
    cues: 'Hit the pace; don’t beat it. Picture the last third of the race.',
  },
  runBrokenRace: {
    title: 'Race-pace ladder',
    purpose: 'Race pace in pieces that shorten as you tire.',
    cues: 'Run every piece at the same pace. Wear your race shoes.',
  },
  runLong: {
    title: 'Long run',
    purpose: 'Time on your feet builds endurance and legs that last.',
    cues: 'Start slower than feels right. Beyond 75 minutes, take drink and fuel.',
  },
  runLongHills: {
    title: 'Hilly long run',
    purpose: 'Climbs add strength to your endurance.',
    cues: 'Run the climbs by effort, not by pace. Go lightly downhill.',
  },
  runLongSurges: {
    title: 'Long run with surges',
    purpose: 'Brief lifts in pace keep your legs lively through a long run.',
    cues: 'Change gear smoothly, and come all the way back to easy.',
  },
  runLongFinish: {
    title: 'Long run, strong finish',
    purpose: 'Practises running well when your legs are tired.',
    cues: 'Keep the first part truly easy. Drink or fuel before you speed up.',
  },
  runLongRacePace: {
    title: 'Long run with race pace',
    purpose: 'Tries out your pace, fuel and kit when you are already tired.',
    cues: 'Eat and drink as you will in the race, and note what works.',
  },
  runSharpener: {
    title: 'Race-week run',
    purpose: 'Reminds your legs of race pace while they freshen up.',
    cues: 'Finish wanting more. Heavy legs are normal this week.',
  },
  runOpener: {
    title: 'Pre-race jog',
    purpose: 'Wakes your legs up for the race without tiring them.',
    cues: 'A few light pick-ups, then put your feet up.',
  },
  runTest: {
    title: 'Run test',
    purpose: 'Measures how fast you can run, so that your targets fit you.',
    cues: 'Run 30 minutes on the flat, as fast as you can hold evenly. Note your average pace, and your average heart rate over the last 20.',
  },
  runTempoRepeats: {
    title: 'Steady repeats',
    purpose: 'The same stretch a few times over teaches you an even pace.',
    cues: 'Use a track, where a lap is 400\u00a0m, or a stretch you have measured. Run the last as fast as the first.',
  },
  runKilometres: {
    title: 'Measured repeats',
    purpose: 'Set distances at a strong pace show how your fitness grows.',
    cues: 'Use a track, where a lap is 400\u00a0m, or a flat stretch you have measured. Keep all within a few seconds.',
  },
  runTrack: {
    title: 'Track repeats',
    purpose: 'Short, fast laps make race pace feel easier.',
    cues: 'A lap is 400\u00a0m. Fast but relaxed; stop once you can’t hold the time.',
  },
  runRegular: {
    title: 'Regular run',
    purpose: 'Your own weekly run. The rest of the week is planned around it.',
    cues: 'Do your group’s session, at about this effort.',
  },
};
