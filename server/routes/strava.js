import { randomUUID } from 'node:crypto';
import { limitAsync } from 'es-toolkit';
import { Router } from 'express';
import * as z from 'zod';
import { inTransaction } from '../db/pool.js';
import {
  deleteStravaGrant,
  lockStravaGrant,
  redeemStravaState,
  saveStravaGrant,
  saveStravaState,
} from '../db/strava.js';
import { HttpError } from '../HttpError.js';

const STATE_LIFE_MS = 30 * 60_000;
const REFRESH_AHEAD_MS = 30 * 60_000;

const short = z.string().max(500);
const connectRequest = z.object({ code: short.min(1), state: z.uuid(), scope: short });
const tokenRequest = z.object({ rejectedToken: short.optional() }).default({});

const isLive = grant => grant && !grant.refused;

function describe(grant) {
  if (!grant) return { status: 'disconnected' };
  const { athleteId, athleteName, readsPrivate, accessToken, refused } = grant;
  if (refused) return { status: 'expired', athleteId, athleteName };
  return { status: 'connected', athleteId, athleteName, readsPrivate, accessToken };
}

async function connect({ pool, strava, cipher, clock }, userId, request, log) {
  if (!(await redeemStravaState(pool, userId, request.state, clock.now()))) {
    throw new HttpError(400, 'strava_state');
  }
  const { scope, ...exchanged } = await strava.exchange(request.code);
  const scopes = (scope ?? request.scope).split(/[, ]/);
  const readsPrivate = scopes.includes('activity:read_all');
  if (!readsPrivate && !scopes.includes('activity:read')) {
    // A grant that is of no use would still take one of the athlete places that Strava allots.
    await strava.revoke(exchanged.refreshToken);
    throw new HttpError(422, 'strava_scope');
  }
  const grant = { ...exchanged, readsPrivate, refused: false };
  const former = await inTransaction(pool, async client => {
    const stored = await lockStravaGrant(client, cipher, userId);
    await saveStravaGrant(client, cipher, userId, grant);
    return stored;
  });
  // Nothing could revoke it later. The same athlete's earlier token would take the new one with it.
  if (isLive(former) && former.athleteId !== grant.athleteId) {
    await strava.revoke(former.refreshToken).catch(error => log.warn(error, "Couldn't revoke"));
  }
  return grant;
}

/** Each refresh kills the refresh token before it, so two at once would lose the connection. */
const freshGrant = ({ pool, strava, cipher, clock }, userId, rejectedToken) =>
  inTransaction(pool, async client => {
    const grant = await lockStravaGrant(client, cipher, userId);
    if (!isLive(grant)) return grant;
    const lastsLong = grant.expiresAt - clock.now() > REFRESH_AHEAD_MS;
    if (lastsLong && grant.accessToken !== rejectedToken) return grant;

    const tokens = await strava.refresh(grant.refreshToken);
    const refreshed = { ...grant, ...tokens, refused: !tokens };
    await saveStravaGrant(client, cipher, userId, refreshed);
    return refreshed;
  });

export const revokeStrava = ({ pool, strava, cipher }, userId) =>
  inTransaction(pool, async client => {
    const grant = await lockStravaGrant(client, cipher, userId);
    if (isLive(grant)) await strava?.revoke(grant.refreshToken);
    await deleteStravaGrant(client, userId);
  });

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
    .post('/strava/connection', async ({ userId, body, log }, response) => {
      response.json(describe(await connect(deps, userId, connectRequest.parse(body), log)));
    })
    .post('/strava/token', async ({ userId, body }, response) => {
      const { rejectedToken } = tokenRequest.parse(body);
      response.json(describe(await inTurn(() => freshGrant(deps, userId, rejectedToken))));
    })
    .delete('/strava/connection', async ({ userId }, response) => {
      await inTurn(() => revokeStrava(deps, userId));
      response.sendStatus(204);
    });
}
