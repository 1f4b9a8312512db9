import { createHealth } from './health.js';
import { createStravaAuth } from './stravaAuth.js';

export const importStandIns = async world => ({
  health: await createHealth(world.storage),
  stravaAuth: await createStravaAuth(world),
});
