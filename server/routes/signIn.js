import { MAX_KNOWN_USERS } from '@tercet/core';
import { json, Router } from 'express';
import * as z from 'zod';
import { saveAppleGrant } from '../db/appleGrants.js';
import { createAuthSession } from '../db/authSessions.js';
import { findOrCreateUser, readDeletedAmong, readUser } from '../db/users.js';
import { limitByAddress } from '../middleware/rateLimits.js';

const credentialsSchema = z.object({
  provider: z.enum(['apple', 'google']),
  identityToken: z.string().min(1),
  nonce: z.string().nullish(),
  code: z.string().nullish(),
  name: z.string().max(200).nullish(),
  knownUserIds: z
    .custom(ids => ids?.length <= MAX_KNOWN_USERS, `expected at most ${MAX_KNOWN_USERS} ids`)
    .pipe(z.array(z.uuid()))
    .default([]),
});

const tidyName = name => name?.replace(/[\s\p{Cc}]+/gu, ' ').trim() || null;

export function signInRoutes({ pool, identity, cipher, clock, settings }) {
  async function keepAppleGrant(userId, code, person) {
    const refreshToken = await identity.apple.exchangeCode(code, person);
    await saveAppleGrant(pool, userId, person.clientId, cipher.encrypt(refreshToken));
  }

  async function signIn(request, response) {
    const { provider, code, knownUserIds, ...credentials } = credentialsSchema.parse(request.body);
    const person = await identity[provider].verify(credentials);
    const now = clock.now();
    const { id, isNew } = await findOrCreateUser(
      pool,
      { provider, subject: person.subject, name: tidyName(person.name) },
      now,
    );
    if (provider === 'apple' && code) {
      // The token has proved who this is, so a failed exchange locks nobody out.
      await keepAppleGrant(id, code, person).catch(error =>
        request.log.warn(error, "Couldn't exchange Apple's code"),
      );
    }
    const token = await createAuthSession(pool, id, now);
    const deletedUserIds = await readDeletedAmong(pool, knownUserIds);
    response.json({ token, user: await readUser(pool, id, now), isNew, deletedUserIds });
  }

  const limit = limitByAddress(settings.SIGN_INS_PER_MINUTE);
  return Router().post('/auth/session', limit, json({ limit: '16kb' }), signIn);
}
