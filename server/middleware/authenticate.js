import { DAY_MS } from '@tercet/core';
import { findAuthSession, touchAuthSession } from '../db/authSessions.js';
import { HttpError } from '../HttpError.js';

const MAX_UNUSED_MS = 180 * DAY_MS;

export const bearerTokenOf = request =>
  request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];

/** Sets `request.userId`, which is all that a route may trust about who is asking. */
export const authenticate =
  ({ pool, clock }) =>
  async (request, _response, next) => {
    const token = bearerTokenOf(request);
    const session = token && (await findAuthSession(pool, token));
    if (!session) throw new HttpError(401, 'unauthorized');
    if (!session.userId) throw new HttpError(410, 'account_deleted');

    const unusedMs = clock.now() - session.lastUsedAt;
    if (unusedMs > MAX_UNUSED_MS) throw new HttpError(401, 'unauthorized');
    if (unusedMs > DAY_MS) await touchAuthSession(pool, token, clock.now());

    request.userId = session.userId;
    next();
  };
