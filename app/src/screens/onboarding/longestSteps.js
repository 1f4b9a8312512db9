import { MINUTE_S, YARD_M } from '@tercet/core';
import { poolUnitOf } from '../../format/zoneFigures.js';

const minutes = (...counts) => counts.map(count => count * MINUTE_S);
const yards = (...counts) => counts.map(count => count * YARD_M);

// `all` are the rungs of a stepper, and `first` the few that a beginner chooses from.
const STEPS = {
  m: {
    all: [0, 25, 50, 100, 200, 400, 750, 1000, 1500, 2000, 2500, 3000, 4000, 5000],
    first: [0, 100, 200, 400, 750, 1500],
  },
  yd: {
    all: yards(0, 25, 50, 125, 250, 500, 750, 1000, 1500, 2000, 2500, 3000, 4000, 5000),
    first: yards(0, 125, 250, 500, 750, 1500),
  },
  bike: { all: minutes(0, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360) },
  run: {
    all: minutes(0, 10, 20, 30, 45, 60, 75, 90, 105, 120, 150, 180),
    first: minutes(0, 10, 20, 30, 45, 60, 90),
  },
};

/** The answers to choose from for a sport's longest session. */
export const longestSteps = (goal, sport) => STEPS[sport === 'swim' ? poolUnitOf(goal) : sport];
