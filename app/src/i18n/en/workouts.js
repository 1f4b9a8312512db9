import { bike } from './workouts/bike.js';
import { blockLabels } from './workouts/blockLabels.js';
import { brick } from './workouts/brick.js';
import { run } from './workouts/run.js';
import { strength } from './workouts/strength.js';
import { swim } from './workouts/swim.js';
import { tuneUps } from './workouts/tuneUps.js';

export default {
  workouts: { ...swim, ...bike, ...run, ...brick, ...strength, ...tuneUps },
  blockLabels,
};
