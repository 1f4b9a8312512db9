// The life of an athlete's grant: made, refreshed, and ended by us or at Strava.
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tercet/core';
import { inTransaction } from './db/pool.js';
import {
  deleteStravaGrant,
  listDoubtedUsers,
  lockStravaGrant,
  redeemStravaState,
  saveStravaGrant,
} from './db/strava.js';
import {
  dropRevocationsBefore,
  listRevocations,
  queueRevocation,
  takeRevocation,
} from './db/stravaRevocations.js';
import { HttpError } from './HttpError.js';

const REFRESH_AHEAD_MS = 30 * 60_000;
const RETRY_MS = 5 * 60_000;
const REVOCATION_LIFE_MS = 30 * DAY_MS;

const isLive = grant => grant && !grant.refused;

/** It stays queued unless Strava takes it. */
const sendRevocation = ({ pool, strava, cipher, logger }, athleteId) =>
  inTransaction(pool, async client => {
    const token = await takeRevocation(client, athleteId);
    if (token) await strava?.revoke(cipher.decrypt(token));
  }).catch(error => logger.warn(error, "Couldn't revoke at Strava yet"));

const giveUp = ({ cipher, clock }, db, { athleteId, refreshToken }) =>
  queueRevocation(db, athleteId, cipher.encrypt(refreshToken), clock.now());

export async function connectStrava(deps, userId, request) {
  const { pool, strava, cipher, clock } = deps;
  if (!(await redeemStravaState(pool, userId, request.state, clock.now()))) {
    throw new HttpError(400, 'strava_state');
  }
  const { scope, ...exchanged } = await strava.exchange(request.code);
  const scopes = (scope ?? request.scope).split(/[, ]/);
  const readsPrivate = scopes.includes('activity:read_all');
  if (!readsPrivate && !scopes.includes('activity:read')) {
    // A grant that is of no use would still take one of the athlete places that Strava allots.
    await giveUp(deps, pool, exchanged);
    await sendRevocation(deps, exchanged.athleteId);
    throw new HttpError(422, 'strava_scope');
  }
  const grant = { ...exchanged, connectionId: randomUUID(), readsPrivate, refused: false };
  const replaced = await inTransaction(pool, async client => {
    const former = await lockStravaGrant(client, cipher, userId);
    await saveStravaGrant(client, cipher, userId, grant);
    // Revoking the same athlete's earlier token would take the new one with it.
    await takeRevocation(client, grant.athleteId);
    if (!isLive(former) || former.athleteId === grant.athleteId) return null;
    await giveUp(deps, client, former);
    return former;
  });
  if (replaced) await sendRevocation(deps, replaced.athleteId);
  return grant;
}

/** Each refresh kills the refresh token before it, so two at once would lose the connection. */
export const freshGrant = ({ pool, strava, cipher, clock }, userId, rejectedToken) =>
  inTransaction(pool, async client => {
    const grant = await lockStravaGrant(client, cipher, userId);
    if (!isLive(grant)) return grant;
    const lastsLong = grant.expiresAt - clock.now() > REFRESH_AHEAD_MS;
    if (lastsLong && !grant.doubted && grant.accessToken !== rejectedToken) return grant;

    const tokens = await strava.refresh(grant.refreshToken);
    const refreshed = { ...grant, ...tokens, refused: !tokens };
    await saveStravaGrant(client, cipher, userId, refreshed);
    return refreshed;
  });

/** Ends the connection, or only the one with this id. It needs no answer from Strava. */
export async function revokeStrava(deps, userId, connectionId) {
  const ended = await inTransaction(deps.pool, async client => {
    const grant = await lockStravaGrant(client, deps.cipher, userId);
    if (connectionId && connectionId !== grant?.connectionId) return null;
    await deleteStravaGrant(client, userId);
    if (isLive(grant)) await giveUp(deps, client, grant);
    return grant;
  });
  if (ended) await sendRevocation(deps, ended.athleteId);
}

/** Asks Strava, by a refresh, whether it still honours these athletes' grants. */
export async function settleDoubts(deps, userIds) {
  for (const userId of userIds) {
    await freshGrant(deps, userId).catch(error =>
      deps.logger.warn(error, "Couldn't check a grant at Strava yet"),
    );
  }
}

/** Does what had to wait while Strava was down. Several processes may run it at once. */
export async function catchUpWithStrava(deps) {
  const { pool, strava, clock } = deps;
  await dropRevocationsBefore(pool, new Date(clock.now() - REVOCATION_LIFE_MS));
  if (!strava) return;
  for (const athleteId of await listRevocations(pool)) await sendRevocation(deps, athleteId);
  await settleDoubts(deps, await listDoubtedUsers(pool));
}

/** Catches up every few minutes, for as long as the database is open. */
export function keepUpWithStrava(deps) {
  setTimeout(async () => {
    if (deps.pool.ending) return;
    await catchUpWithStrava(deps).catch(error =>
      deps.logger.warn(error, "Couldn't catch up with Strava"),
    );
    keepUpWithStrava(deps);
  }, RETRY_MS).unref();
}
