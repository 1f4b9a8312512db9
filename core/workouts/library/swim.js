import { FROM_BUILD, UNTIL_PEAK } from './phases.js';

const unbroken = distance => `${distance} Z2 r1min`;

export const swim = {
  swimFirstLengths: {
    kind: 'learn',
    steps: [
      '*x25 Z1 r75s kick, *x25 Z2 r90s relaxed',
      '*x25 Z1 r45s sideKick, *x25 Z2 r1min relaxed',
      '*x25 Z1 r30s sideKick, *x50 Z2 r45s relaxed',
      '4x25 Z1 r30s catchUp, *x100 Z2 r1min relaxed, *x50 Z2 r30s relaxed',
      '4x25 Z1 r20s catchUp, 200 Z2 r1min relaxed, *x50 Z2 r30s relaxed',
      '300 Z2 r90s relaxed, *x50 Z2 r20s relaxed',
      '450 Z2 r2min relaxed, *x50 Z2 r20s relaxed',
    ],
  },
  swimWaterConfidence: {
    kind: 'learn',
    steps: [
      '*x25 Z1 r75s glide, *x25 Z1 r75s sideKick',
      '*x25 Z1 r45s glide, *x25 Z1 r45s singleArm, *x25 Z2 r45s relaxed',
      '*x25 Z1 r30s singleArm, *x50 Z2 r30s relaxed',
      '*x50 Z1 r30s sixKickSwitch, *x100 Z2 r40s relaxed',
      '2x50 Z1 r30s sixKickSwitch, *x200 Z2 r45s relaxed, *x50 Z2 r20s relaxed',
    ],
  },

  swimRecovery: { kind: 'recovery', steps: ['*x100 Z1 r20s, *x50 Z1 r15s otherStroke'] },
  swimCatch: {
    kind: 'easy',
    topUp: 'countStrokes',
    steps: [
      '2x50 Z1 r20s scull, 2x50 Z1 r20s fist, *x50 Z2 r15s',
      '4x50 Z1 r15s scull, 4x50 Z1 r15s fist, *x100 Z2 r15s',
      '4x50 Z1 r15s scull, 6x50 Z1 r15s fist, *x200 Z2 r20s',
    ],
  },
  swimBalance: {
    kind: 'easy',
    phases: UNTIL_PEAK,
    topUp: 'bilateral',
    steps: [
      '2x50 Z1 r20s sideKick, 2x50 Z1 r20s sixKickSwitch, *x50 Z2 r15s',
      '4x50 Z1 r15s sideKick, 4x50 Z1 r15s sixKickSwitch, *x100 Z2 r15s',
      '4x50 Z1 r15s sideKick, 6x50 Z1 r15s sixKickSwitch, *x150 Z2 r15s',
    ],
  },
  swimStrokeCount: {
    kind: 'easy',
    phases: UNTIL_PEAK,
    drill: 'catchUp',
    topUp: 'negativeSplit',
    steps: ['*x50 Z2 r20s countStrokes', '*x50 Z2 r15s countStrokes, *x150 Z2 r20s'],
  },
  swimKickAndPull: {
    kind: 'easy',
    phases: UNTIL_PEAK,
    topUp: 'bilateral',
    steps: ['2x50 Z2 r20s kick, *x100 Z2 r20s pull', '6x50 Z2 r20s kick, *x300 Z2 r20s pull'],
  },
  swimEasy: {
    kind: 'easy',
    drill: 'fingertipDrag',
    topUp: 'bilateral',
    steps: ['*x50 Z2 r15s', '*x100 Z2 r15s', '*x200 Z2 r20s', '*x300 Z2 r20s'],
  },
  swimOpenWaterSkills: {
    kind: 'easy',
    phases: ['peak'],
    rehearses: true,
    topUp: 'bilateral',
    steps: [
      '2x50 Z2 r20s headUp, 2x50 Z2 r20s buoyTurn, *x100 Z2 r20s sighting',
      '4x50 Z2 r20s headUp, 4x50 Z2 r20s buoyTurn, *x200 Z2 r20s sighting',
    ],
  },

  swimTempo: {
    kind: 'steady',
    drill: 'catchUp',
    steps: ['3x100 Z3 r20s', '4x150 Z3 r20s', '4x200 Z3 r20s', '5x200 Z3 r20s', '5x300 Z3 r25s'],
  },
  swimPullStrength: {
    kind: 'steady',
    phases: UNTIL_PEAK,
    drill: 'scull',
    topUp: 'countStrokes',
    steps: ['3x100 Z3 r20s pull', '6x100 Z3 r15s pull', '4x200 Z3 r20s pull', '3x400 Z3 r30s pull'],
  },
  swimGears: {
    kind: 'steady',
    phases: UNTIL_PEAK,
    drill: 'singleArm',
    steps: [
      '100 Z2 r20s, 2x100 Z3 r20s, 50 Z4 r30s',
      '2x200 Z2 r20s, 4x100 Z3 r15s, 2x50 Z4 r20s',
      '2x300 Z2 r20s, 4x150 Z3 r15s, 4x50 Z4 r20s',
      '2x400 Z2 r20s, 4x200 Z3 r15s, 4x50 Z4 r15s',
    ],
  },
  swimRaceRhythm: {
    kind: 'steady',
    phases: ['peak'],
    racePace: 'steady',
    drill: 'headUp',
    steps: [
      '3x100 RP r20s sighting',
      '3x200 RP r20s sighting',
      '3x400 RP r30s sighting',
      '3x600 RP r30s sighting',
    ],
  },

  swimFifties: {
    kind: 'hard',
    phases: ['base'],
    drill: 'fist',
    steps: ['8x50 Z4 r20s', '12x50 Z4 r15s', '16x50 Z4 r15s', '20x50 Z4 r10s', '24x50 Z4 r10s'],
  },
  swimHundreds: {
    kind: 'hard',
    drill: 'catchUp',
    steps: [
      '4x100 Z4 r20s',
      '6x100 Z4 r20s',
      '8x100 Z4 r15s',
      '10x100 Z4 r15s',
      '12x100 Z4 r15s',
      '16x100 Z4 r10s',
    ],
  },
  swimPyramid: {
    kind: 'hard',
    phases: ['build'],
    drill: 'sixKickSwitch',
    steps: [
      '50 Z4 r15s, 100 Z4 r20s, 150 Z4 r30s, 100 Z4 r20s, 50 Z4 r15s',
      '100 Z4 r15s, 150 Z4 r20s, 200 Z4 r30s, 150 Z4 r20s, 100 Z4 r15s',
      '100 Z4 r15s, 200 Z4 r20s, 2x300 Z4 r30s, 200 Z4 r20s, 100 Z4 r15s',
      '200 Z4 r20s, 300 Z4 r30s, 2x400 Z4 r40s, 300 Z4 r30s, 200 Z4 r20s',
    ],
  },
  swimThreshold: {
    kind: 'hard',
    phases: FROM_BUILD,
    drill: 'fingertipDrag',
    steps: ['2x200 Z4 r30s', '3x200 Z4 r30s', '5x200 Z4 r20s', '4x300 Z4 r30s', '4x400 Z4 r40s'],
  },
  swimSpeed: {
    kind: 'hard',
    phases: UNTIL_PEAK,
    experienced: true,
    drill: 'scull',
    steps: ['8x50 Z5 r30s', '4x100 Z5 r40s, 4x50 Z6 r45s', '6x100 Z5 r40s, 6x50 Z6 r45s'],
  },
  swimRaceStarts: {
    kind: 'hard',
    phases: ['peak'],
    drill: 'headUp',
    steps: [
      '2x50 Z5 r20s deepStart, 2x100 Z4 r15s, 100 RP r30s sighting',
      '4x50 Z5 r20s deepStart, 2x100 Z4 r15s, 300 RP r30s sighting',
      '4x50 Z5 r20s deepStart, 4x100 Z4 r15s, 2x300 RP r30s sighting',
      '6x50 Z5 r15s deepStart, 4x100 Z4 r10s, 2x400 RP r30s sighting',
    ],
  },
  swimBrokenRace: {
    kind: 'hard',
    phases: ['peak'],
    racePace: 'fast',
    drill: 'buoyTurn',
    steps: [
      '3x150 RP r20s sighting',
      '3x250 RP r20s sighting',
      '4x300 RP r20s sighting',
      '3x500 RP r30s sighting',
    ],
  },

  swimEndurance: {
    kind: 'long',
    drill: 'catchUp',
    topUp: 'negativeSplit',
    steps: [
      '*x100 Z2 r20s',
      '*x200 Z2 r20s',
      '*x300 Z2 r20s',
      '*x400 Z2 r20s',
      '*x500 Z2 r30s',
      '*x800 Z2 r30s',
    ],
  },
  swimLadder: {
    kind: 'long',
    phases: UNTIL_PEAK,
    drill: 'sideKick',
    steps: [
      '150 Z2 r20s, 100 Z2 r20s, 50 Z3 r20s',
      '300 Z2 r30s, 200 Z2 r20s, 100 Z3 r20s',
      '400 Z2 r30s, 300 Z2 r30s, 200 Z3 r20s, 100 Z3 r20s',
      '500 Z2 r30s, 400 Z2 r30s, 300 Z2 r20s, 200 Z3 r20s, 100 Z3 r20s',
      '800 Z2 r30s, 600 Z2 r30s, 400 Z3 r30s, 200 Z3 r20s',
      '1000 Z2 r30s, 800 Z2 r30s, 600 Z3 r30s, 200 Z3 r20s',
    ],
  },
  swimNegativeSplits: {
    kind: 'long',
    phases: UNTIL_PEAK,
    drill: 'fingertipDrag',
    steps: [100, 200, 300, 400, 600].map(distance => `*x${distance} Z2 r25s negativeSplit`),
  },
  swimContinuous: {
    kind: 'long',
    phases: FROM_BUILD,
    topUp: 'countStrokes',
    steps: [400, 600, 800, 1000, 1500, 2000, 2500, 3000].map(unbroken),
  },
  swimOpenWater: {
    kind: 'long',
    phases: ['peak'],
    rehearses: true,
    topUp: 'bilateral',
    steps: [200, 300, 500, 800].map(
      distance => `100 Z3 r30s deepStart, 2x100 RP r20s sighting, *x${distance} Z2 r30s sighting`,
    ),
  },
  swimRehearsal: {
    kind: 'long',
    phases: ['peak'],
    experienced: false,
    rehearses: true,
    topUp: 'sighting',
    steps: [600, 750, 1000, 1250, 1500, 1750, 2000, 2500, 3000].map(unbroken),
  },

  swimRegular: {
    kind: 'regular',
    steps: ['*x200 Z2 r20s', '*x100 Z3 r20s', '*x100 Z4 r20s, *x100 Z2 r20s'],
  },

  swimSharpener: {
    kind: 'sharpener',
    drill: 'headUp',
    topUp: 'bilateral',
    steps: ['2x50 Z4 r30s sighting', '2x50 Z5 r30s deepStart, 3x50 RP r20s sighting'],
  },
  swimOpener: { kind: 'opener', topUp: 'bilateral', steps: ['3x50 Z4 r40s'] },
  swimTest: {
    kind: 'test',
    test: 'css',
    minMinutes: 30,
    drill: 'build',
    steps: ['400 MAX r5min, 200 MAX r1min'],
  },
};
