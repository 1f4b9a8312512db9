import { FROM_BUILD, UNTIL_PEAK } from './phases.js';

export const run = {
  runWalk: {
    kind: 'learn',
    frameLabel: 'walk',
    easyLabel: 'jog',
    steps: [
      '*x1min Z2 r90s jog',
      '*x90s Z2 r90s jog',
      '*x2min Z2 r1min jog',
      '*x3min Z2 r1min jog',
      '*x4min Z2 r1min jog',
      '*x6min Z2 r1min jog',
      '*x9min Z2 r1min jog',
    ],
  },
  runWalkWaves: {
    kind: 'learn',
    frameLabel: 'walk',
    easyLabel: 'jog',
    steps: [
      '*x1min Z2 r2min jog, *x30s Z2 r1min jog',
      '*x2min Z2 r2min jog, *x1min Z2 r1min jog',
      '*x3min Z2 r90s jog, *x90s Z2 r1min jog',
      '*x4min Z2 r90s jog, *x2min Z2 r1min jog',
      '*x6min Z2 r90s jog, *x3min Z2 r1min jog',
      '*x8min Z2 r1min jog, *x4min Z2 r1min jog',
      '*x12min Z2 r1min jog, *x4min Z2 r1min jog',
    ],
  },

  runRecovery: { kind: 'recovery', easyZone: 'Z1' },
  runEasy: { kind: 'easy' },
  runStrides: {
    kind: 'easy',
    setAt: 1,
    steps: ['4x20s Z5 r55s strides', '6x20s Z5 r60s strides', '8x20s Z5 r55s strides'],
  },
  runCadence: {
    kind: 'easy',
    phases: UNTIL_PEAK,
    steps: ['4x1min Z2 r90s quickFeet', '5x1min Z2 r1min quickFeet', '5x2min Z2 r1min quickFeet'],
  },
  runHillSprints: {
    kind: 'easy',
    phases: ['base'],
    experienced: true,
    steps: ['4x10s Z6 r80s hill', '6x10s Z6 r90s hill', '8x10s Z6 r80s hill'],
  },

  runTempoBlocks: {
    kind: 'steady',
    steps: [
      '3x3min Z3 r2min',
      '3x5min Z3 r2min',
      '3x6min Z3 r2min',
      '3x8min Z3 r2min',
      '3x10min Z3 r2min',
      '3x12min Z3 r3min',
    ],
  },
  runTempoRepeats: {
    kind: 'steady',
    steps: [
      '3x600 Z3 r2min',
      '3x800 Z3 r2min',
      '3x1000 Z3 r2min',
      '3x1600 Z3 r2min',
      '3x2000 Z3 r2min',
    ],
  },
  runProgression: { kind: 'steady', setAt: 1, steps: ['25% Z3', '30% Z3', '35% Z3', '40% Z3'] },
  runTempo: {
    kind: 'steady',
    phases: FROM_BUILD,
    steps: ['10min Z3', '15min Z3', '20min Z3', '25min Z3', '30min Z3', '40min Z3'],
  },
  runRaceRhythm: {
    kind: 'steady',
    phases: ['peak'],
    racePace: 'steady',
    steps: ['2x8min RP r2min', '2x12min RP r3min', '2x15min RP r3min', '2x20min RP r3min'],
  },
  runRaceFinish: {
    kind: 'steady',
    phases: ['peak'],
    racePace: 'steady',
    setAt: 1,
    steps: ['10min RP', '20min RP', '30min RP', '40min RP'],
  },

  runFartlek: {
    kind: 'hard',
    phases: ['base'],
    steps: ['8x1min Z4 r1min', '10x1min Z4 r1min', '7x2min Z4 r1min', '6x3min Z4 r90s'],
  },
  runHills: {
    kind: 'hard',
    phases: ['base'],
    experienced: true,
    steps: [
      '8x45s Z5 r90s hill',
      '8x1min Z5 r90s hill',
      '10x1min Z5 r90s hill',
      '8x90s Z5 r2min hill',
    ],
  },
  runCruise: {
    kind: 'hard',
    steps: [
      '3x3min Z4 r1min',
      '3x4min Z4 r1min',
      '4x4min Z4 r1min',
      '4x5min Z4 r1min',
      '5x5min Z4 r1min',
      '5x6min Z4 r1min',
    ],
  },
  runKilometres: {
    kind: 'hard',
    steps: [
      '3x600 Z4 r90s',
      '3x800 Z4 r90s',
      '3x1000 Z4 r90s',
      '4x1000 Z4 r90s',
      '5x1000 Z4 r75s',
      '4x1600 Z4 r90s',
    ],
  },
  runTrack: {
    kind: 'hard',
    phases: ['build'],
    racePace: 'fast',
    experienced: true,
    steps: ['5x400 Z5 r90s', '6x400 Z5 r90s', '5x600 Z5 r2min', '5x800 Z5 r2min', '6x800 Z5 r2min'],
  },
  runVo2: {
    kind: 'hard',
    phases: ['build'],
    racePace: 'fast',
    experienced: true,
    steps: [
      '4x2min Z5 r2min',
      '5x2min Z5 r2min',
      '4x3min Z5 r2min',
      '5x3min Z5 r2min',
      '5x4min Z5 r3min',
    ],
  },
  runThreshold: {
    kind: 'hard',
    phases: FROM_BUILD,
    steps: [
      '2x5min Z4 r2min',
      '2x6min Z4 r2min',
      '2x8min Z4 r2min',
      '2x10min Z4 r2min',
      '2x12min Z4 r3min',
      '2x15min Z4 r3min',
    ],
  },
  runLadder: {
    kind: 'hard',
    phases: ['build'],
    racePace: 'fast',
    steps: [
      '4min Z4 r2min, 3min Z4 r90s, 2min Z4 r90s',
      '5min Z4 r2min, 4min Z4 r2min, 3min Z4 r1min, 1min Z5 r1min',
      '7min Z4 r2min, 5min Z4 r2min, 3min Z4 r2min, 2min Z5 r1min',
      '8min Z4 r2min, 6min Z4 r2min, 4min Z4 r2min, 2min Z5 r2min',
      '10min Z4 r2min, 8min Z4 r2min, 6min Z4 r2min, 3min Z5 r2min',
    ],
  },
  runSpeed: {
    kind: 'hard',
    phases: UNTIL_PEAK,
    racePace: 'fast',
    experienced: true,
    steps: ['8x30s Z6 r90s', '10x30s Z6 r90s', '8x45s Z6 r2min', '8x1min Z6 r2min'],
  },
  runRaceRepeats: {
    kind: 'hard',
    phases: ['peak'],
    racePace: 'fast',
    steps: [
      '4x2min RP r90s',
      '4x3min RP r90s',
      '4x4min RP r2min',
      '4x5min RP r2min',
      '4x7min RP r2min',
    ],
  },
  runBrokenRace: {
    kind: 'hard',
    phases: ['peak'],
    racePace: 'fast',
    steps: [
      '4min RP r1min, 3min RP r1min, 2min RP r1min',
      '6min RP r90s, 4min RP r1min, 2min RP r1min',
      '8min RP r2min, 6min RP r90s, 4min RP r1min',
      '10min RP r2min, 8min RP r2min, 4min RP r1min',
      '12min RP r2min, 10min RP r2min, 6min RP r1min',
    ],
  },

  runLong: { kind: 'long', minMinutes: 30 },
  runLongHills: {
    kind: 'long',
    phases: UNTIL_PEAK,
    minMinutes: 50,
    steps: ['3x2min Z3 r3min hill', '4x3min Z3 r3min hill', '5x4min Z3 r4min hill'],
  },
  runLongSurges: {
    kind: 'long',
    phases: UNTIL_PEAK,
    minMinutes: 40,
    steps: ['4x1min Z3 r4min', '6x1min Z3 r4min', '6x2min Z3 r3min', '8x2min Z3 r3min'],
  },
  runLongFinish: {
    kind: 'long',
    phases: FROM_BUILD,
    minMinutes: 35,
    setAt: 1,
    steps: ['12% Z3', '15% Z3', '20% Z3'],
  },
  runLongRacePace: {
    kind: 'long',
    phases: FROM_BUILD,
    racePace: 'steady',
    minMinutes: 60,
    setAt: 0.8,
    steps: ['2x10% RP r5min', '2x12% RP r5min', '3x10% RP r5min', '2x20% RP r5min'],
  },

  runRegular: { kind: 'regular', steps: ['50% Z2', '35% Z3', '30% Z4'] },

  runSharpener: {
    kind: 'sharpener',
    steps: ['2x90s RP r90s, 2x20s Z5 r40s strides', '3x90s RP r2min, 2x20s Z5 r70s strides'],
  },
  runOpener: { kind: 'opener', setAt: 1, steps: ['3x20s Z4 r80s strides'] },
  runTest: { kind: 'test', test: 'threshold_pace', minMinutes: 45, steps: ['30min MAX'] },
};
