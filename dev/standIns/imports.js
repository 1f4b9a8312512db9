import { createHealth } from './health.js';
import { createRecovery } from './recovery.js';
import { createStravaAuth } from './stravaAuth.js';

export const importStandIns = async world => ({
  health: { ...(await createHealth(world.storage)), recovery: await createRecovery(world) },
  stravaAuth: await createStravaAuth(world),
});
