import { unionBy } from 'es-toolkit';
import { json, Router } from 'express';
import { countReads } from './quota.js';

/** What an athlete, or bad luck, can do on Strava's side. The dev panel posts these by name. */
const CONTROLS = {
  upload: (athlete, activities) =>
    (athlete.activities = unionBy(athlete.activities, activities, ({ id }) => id)),
  deleteLast: athlete => athlete.activities.pop(),
  revoke(athlete, _, { announceRevocation }) {
    athlete.grant = null;
    return announceRevocation(athlete);
  },
  useUpQuota: (athlete, _, { clock }) => countReads(athlete, clock.now(), athlete.readLimits[0]),
  goDown: athlete => (athlete.outage = 503),
  recover: athlete => Object.assign(athlete, { outage: null, reads: new Map() }),
};

export const controlRoutes = strava =>
  Router().post('/:login/:control', json({ limit: '50mb' }), async ({ params, body }, response) => {
    await CONTROLS[params.control](strava.athletes.get(params.login), body, strava);
    response.sendStatus(204);
  });
