import { rounds } from '../notation.js';
import { FROM_BUILD, UNTIL_PEAK } from './phases.js';

export const bike = {
  bikeRecovery: { kind: 'recovery', easyZone: 'Z1' },
  bikeEndurance: { kind: 'easy' },
  bikeCadence: {
    kind: 'easy',
    steps: [
      '5x1min Z2 r1min highCadence',
      '5x2min Z2 r2min highCadence',
      '5x3min Z2 r2min highCadence',
      '5x4min Z2 r2min highCadence',
    ],
  },
  bikeSkills: {
    kind: 'easy',
    phases: ['base'],
    experienced: false,
    steps: ['2x3min Z2 r2min cornering, 2x3min Z2 r2min bottle'],
  },
  bikeSprints: {
    kind: 'easy',
    phases: UNTIL_PEAK,
    experienced: true,
    steps: ['4x10s Z6 r170s sprint', '6x10s Z6 r170s sprint', '8x10s Z6 r170s sprint'],
  },
  bikePosition: {
    kind: 'easy',
    phases: FROM_BUILD,
    steps: [
      '3x5min Z2 r3min aero',
      '3x8min Z2 r2min aero',
      '3x12min Z2 r3min aero',
      '3x17min Z2 r3min aero',
    ],
  },

  bikeTempo: {
    kind: 'steady',
    steps: [
      '2x5min Z3 r3min',
      '2x8min Z3 r3min',
      '2x12min Z3 r3min',
      '2x15min Z3 r5min',
      '2x20min Z3 r5min',
      '2x25min Z3 r5min',
    ],
  },
  bikeBigGear: {
    kind: 'steady',
    phases: UNTIL_PEAK,
    steps: [
      '3x3min Z3 r2min lowCadence',
      '4x4min Z3 r2min lowCadence',
      '5x5min Z3 r3min lowCadence',
      '4x8min Z3 r3min lowCadence',
      '4x10min Z3 r3min lowCadence',
    ],
  },
  bikeProgression: { kind: 'steady', setAt: 1, steps: ['25% Z3', '30% Z3', '40% Z3', '45% Z3'] },
  bikeRaceRhythm: {
    kind: 'steady',
    phases: ['peak'],
    racePace: 'steady',
    steps: ['2x10min RP r3min', '2x15min RP r5min', '2x20min RP r5min', '2x30min RP r5min'],
  },
  bikeRaceStretch: {
    kind: 'steady',
    phases: ['peak'],
    racePace: 'steady',
    steps: ['15min RP', '25min RP', '35min RP', '45min RP', '55min RP'],
  },

  bikeSurges: {
    kind: 'hard',
    phases: ['base'],
    steps: [
      '4x2min Z4 r2min',
      '6x2min Z4 r2min',
      '6x3min Z4 r2min',
      '6x4min Z4 r2min',
      '7x4min Z4 r2min',
    ],
  },
  bikeHills: {
    kind: 'hard',
    phases: ['base'],
    steps: [
      '3x3min Z4 r3min climb',
      '4x4min Z4 r3min climb',
      '4x5min Z4 r3min climb',
      '5x5min Z4 r3min climb',
      '5x6min Z4 r4min climb',
    ],
  },
  bikeThreshold: {
    kind: 'hard',
    steps: [
      '2x5min Z4 r2min',
      '3x5min Z4 r3min',
      '3x7min Z4 r3min',
      '3x8min Z4 r3min',
      '3x10min Z4 r4min',
      '3x12min Z4 r4min',
      '3x15min Z4 r5min',
    ],
  },
  bikeVo2: {
    kind: 'hard',
    phases: ['build'],
    experienced: true,
    steps: [
      '4x2min Z5 r2min',
      '6x2min Z5 r2min',
      '5x3min Z5 r3min',
      '6x3min Z5 r3min',
      '5x4min Z5 r4min',
    ],
  },
  bikeSustained: {
    kind: 'hard',
    phases: FROM_BUILD,
    steps: [
      '10min Z4',
      '2x8min Z4 r4min',
      '2x12min Z4 r5min',
      '2x15min Z4 r5min',
      '2x20min Z4 r5min',
    ],
  },
  bikePyramid: {
    kind: 'hard',
    phases: ['build'],
    steps: [
      '2min Z4 r2min, 4min Z4 r2min, 2min Z4 r2min',
      '4min Z4 r2min, 6min Z4 r3min, 4min Z4 r2min',
      '2min Z5 r2min, 5min Z4 r2min, 8min Z4 r3min, 5min Z4 r2min, 2min Z5 r2min',
      '3min Z5 r3min, 8min Z4 r3min, 12min Z4 r4min, 8min Z4 r3min, 3min Z5 r3min',
    ],
  },
  bikeOverUnders: {
    kind: 'hard',
    phases: ['build'],
    experienced: true,
    steps: [2, 3, 4].map(count => rounds(count, '3min Z4, 1min Z5, 3min Z4, 1min Z5 r4min')),
  },
  bikeThirties: {
    kind: 'hard',
    phases: ['build'],
    racePace: 'fast',
    experienced: true,
    steps: [2, 3, 4].map(count => rounds(count, '8x30s Z6 r30s, 4min Z1')),
  },
  bikeRaceRepeats: {
    kind: 'hard',
    phases: ['peak'],
    racePace: 'fast',
    steps: [
      '2x5min RP r3min',
      '3x5min RP r3min',
      '3x8min RP r3min',
      '3x12min RP r4min',
      '3x15min RP r4min',
    ],
  },
  bikeTimeTrial: {
    kind: 'hard',
    phases: ['peak'],
    racePace: 'fast',
    steps: ['10min RP', '15min RP', '20min RP', '25min RP', '30min RP'],
  },

  bikeLong: { kind: 'long', minMinutes: 45 },
  bikeLongHills: {
    kind: 'long',
    phases: UNTIL_PEAK,
    minMinutes: 55,
    steps: ['3x4% Z3 r5min climb', '4x4% Z3 r5min climb', '5x4% Z3 r5min climb'],
  },
  bikeLongTempo: {
    kind: 'long',
    minMinutes: 45,
    steps: ['2x7% Z3 r5min', '2x9% Z3 r5min', '3x8% Z3 r5min'],
  },
  bikeLongFinish: {
    kind: 'long',
    phases: FROM_BUILD,
    minMinutes: 45,
    setAt: 1,
    steps: ['10% Z3', '15% Z3', '18% Z3'],
  },
  bikeRehearsal: {
    kind: 'long',
    phases: ['peak'],
    racePace: 'steady',
    minMinutes: 75,
    steps: ['3x10% RP r5min', '3x12% RP r10min', '3x15% RP r10min'],
  },

  bikeRegular: { kind: 'regular', steps: ['50% Z2', '30% Z3', '4x7% Z4 r2min'] },

  bikeSharpener: {
    kind: 'sharpener',
    steps: ['2x90s RP r90s, 2x30s Z5 r90s', '4x90s RP r150s, 2x30s Z5 r90s'],
  },
  bikeOpener: { kind: 'opener', setAt: 1, steps: ['3x30s Z4 r70s'] },
  bikePowerTest: {
    kind: 'test',
    test: 'ftp20',
    minMinutes: 35,
    steps: ['20min MAX'],
  },
  bikePulseTest: { kind: 'test', test: 'lthr', minMinutes: 45, steps: ['30min MAX'] },
};
