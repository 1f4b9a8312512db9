import { bike } from './bike.js';
import { FROM_BUILD, UNTIL_PEAK } from './phases.js';

export const brick = {
  brickRunWalk: {
    kind: 'learn',
    legs: {
      bike: {},
      run: {
        frameLabel: 'walk',
        easyLabel: 'walk',
        setAt: 0,
        steps: ['*x1min Z2 r1min jog', '*x3min Z2 r1min jog'],
      },
    },
  },
  brickEasy: { kind: 'long', legs: { bike: {}, run: {} } },
  brickRegular: { kind: 'regular', legs: { bike: { steps: bike.bikeRegular.steps }, run: {} } },
  brickQuickFeet: {
    kind: 'long',
    phases: UNTIL_PEAK,
    legs: {
      bike: { setAt: 1, steps: ['2x8% Z3 r5min, 5min Z2 highCadence'] },
      run: { setAt: 0, steps: ['3x1min Z2 r1min quickFeet', '5x1min Z2 r1min quickFeet'] },
    },
  },
  brickTempo: {
    kind: 'long',
    phases: FROM_BUILD,
    legs: {
      bike: { setAt: 1, steps: ['12% Z3', '15% Z3', '20% Z3'] },
      run: { setAt: 0, steps: ['30% Z3', '40% Z3', '50% Z3'] },
    },
  },
  brickRehearsal: {
    kind: 'long',
    phases: FROM_BUILD,
    racePace: 'steady',
    minMinutes: 60,
    legs: {
      bike: { setAt: 0.8, steps: ['3x10% RP r5min', '3x13% RP r5min', '3x16% RP r5min'] },
      run: { setAt: 0, steps: ['40% RP', '50% RP', '65% RP'] },
    },
  },
  brickRacePace: {
    kind: 'hard',
    phases: ['peak'],
    racePace: 'fast',
    legs: {
      bike: {
        setAt: 1,
        steps: ['2x5min RP r3min', '2x8min RP r4min', '3x10min RP r4min', '3x12min RP r4min'],
      },
      run: { setAt: 0, steps: ['5min RP', '8min RP', '10min RP', '12min RP'] },
    },
  },
  brickMiniRace: {
    kind: 'hard',
    phases: ['peak'],
    racePace: 'fast',
    legs: {
      bike: { setAt: 1, steps: ['10min RP', '15min RP', '20min RP', '25min RP', '30min RP'] },
      run: { setAt: 0, steps: ['5min RP', '8min RP', '10min RP', '12min RP', '15min RP'] },
    },
  },
};
