import { unionBy } from 'es-toolkit';
import { json, Router } from 'express';
import { countReads } from './quota.js';

/** What an athlete, or bad luck, can do on Strava's side. The dev panel posts these by name. */
const CONTROLS = {
  upload: (athlete, activities) =>
    (athlete.activities = unionBy(athlete.activities, activities, ({ id }) => id)),
  deleteLast: athlete => athlete.activities.pop(),
  revoke: athlete => (athlete.grant = null),
  useUpQuota: (athlete, _, now) => countReads(athlete, now, athlete.readLimits[0]),
  goDown: athlete => (athlete.outage = 503),
  recover: athlete => Object.assign(athlete, { outage: null, reads: new Map() }),
};

export const controlRoutes = ({ athletes, clock }) =>
  Router().post('/:login/:control', json({ limit: '50mb' }), ({ params, body }, response) => {
    CONTROLS[params.control](athletes.get(params.login), body, clock.now());
    response.sendStatus(204);
  });
