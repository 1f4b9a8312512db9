import { randomUUID } from 'node:crypto';
import { limitAsync } from 'es-toolkit';
import { json, Router } from 'express';
import * as z from 'zod';
import { doubtStravaGrants, saveStravaState } from '../db/strava.js';
import { HttpError } from '../HttpError.js';
import { limitByAddress } from '../middleware/rateLimits.js';
import { connectStrava, freshGrant, revokeStrava, settleDoubts } from '../stravaGrants.js';

const STATE_LIFE_MS = 30 * 60_000;

const short = z.string().max(500);
const connectRequest = z.object({ code: short.min(1), state: z.uuid(), scope: short });
const tokenRequest = z.object({ rejectedToken: short.optional() }).default({});
const disconnectRequest = z.object({ connectionId: z.uuid().optional() });
const handshake = z.object({ 'hub.challenge': short, 'hub.verify_token': short });
const deauthorization = z.object({
  object_type: z.literal('athlete'),
  owner_id: z.coerce.string().regex(/^\d{1,20}$/),
  updates: z.object({ authorized: z.literal(['false', false]) }),
});

function describe(grant) {
  if (!grant) return { status: 'disconnected' };
  const { connectionId, athleteId, athleteName, readsPrivate, accessToken, refused } = grant;
  const athlete = { connectionId, athleteId, athleteName };
  if (refused) return { status: 'expired', ...athlete };
  return { status: 'connected', ...athlete, readsPrivate, accessToken };
}

export function stravaRoutes(deps) {
  const { pool, strava, clock, settings } = deps;
  if (!strava) {
    return Router().post('/strava/token', (_, response) => response.json({ status: 'absent' }));
  }
  // These hold a database connection while Strava answers, and a slow Strava must not get them all.
  const inTurn = limitAsync(work => work(), Math.ceil(settings.DATABASE_POOL_SIZE / 2));

  return Router()
    .post('/strava/authorization', async ({ userId }, response) => {
      const state = randomUUID();
      await saveStravaState(pool, userId, state, new Date(clock.now().getTime() + STATE_LIFE_MS));
      response.json({ ...strava.consentPage, state });
    })
    .post('/strava/connection', async ({ userId, body }, response) => {
      const request = connectRequest.parse(body);
      response.json(describe(await inTurn(() => connectStrava(deps, userId, request))));
    })
    .post('/strava/token', async ({ userId, body }, response) => {
      const { rejectedToken } = tokenRequest.parse(body);
      response.json(describe(await inTurn(() => freshGrant(deps, userId, rejectedToken))));
    })
    .delete('/strava/connection', async ({ userId, query }, response) => {
      const { connectionId } = disconnectRequest.parse(query);
      await inTurn(() => revokeStrava(deps, userId, connectionId));
      response.sendStatus(204);
    });
}

/** Strava's webhook. Its events are unsigned, so one can only make us ask Strava. */
export function stravaEventRoutes(deps) {
  const { pool, strava, settings } = deps;
  if (!strava) return Router();
  const settleInTurn = limitAsync(userIds => settleDoubts(deps, userIds), 1);

  return Router()
    .use('/strava/events', limitByAddress(settings.REQUESTS_PER_MINUTE), json())
    .get('/strava/events', ({ query }, response) => {
      const { 'hub.verify_token': token, ...challenge } = handshake.parse(query);
      if (token !== settings.STRAVA_VERIFY_TOKEN) throw new HttpError(403, 'strava_verify_token');
      response.json(challenge);
    })
    .post('/strava/events', async ({ body }, response) => {
      const { data: event } = deauthorization.safeParse(body);
      const userIds = event ? await doubtStravaGrants(pool, event.owner_id) : [];
      // Strava waits only two seconds.
      response.status(200).end();
      if (userIds.length) await settleInTurn(userIds);
    });
}
