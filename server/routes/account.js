import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { exportAccount } from '../accountExport.js';
import { readAppleGrants } from '../db/appleGrants.js';
import { deleteAuthSession } from '../db/authSessions.js';
import { deleteUser, readUser } from '../db/users.js';
import { bearerTokenOf } from '../middleware/authenticate.js';
import { revokeStrava } from '../stravaGrants.js';

async function revokeApple({ pool, identity, cipher }, userId) {
  const grants = await readAppleGrants(pool, userId);
  await Promise.all(
    grants.map(({ clientId, encryptedRefreshToken }) =>
      identity.apple.revoke(cipher.decrypt(encryptedRefreshToken), clientId),
    ),
  );
}

export function accountRoutes(deps) {
  const { pool, clock } = deps;
  return Router()
    .delete('/auth/session', async (request, response) => {
      await deleteAuthSession(pool, bearerTokenOf(request));
      response.sendStatus(204);
    })
    .get('/account', async ({ userId }, response) => {
      response.json(await readUser(pool, userId, clock.now()));
    })
    .get('/account/export', async ({ userId }, response) => {
      await pipeline(exportAccount(pool, userId, clock.now()), response.attachment('tercet.json'));
    })
    .delete('/account', async ({ userId, log }, response) => {
      // A provider that is down must not keep an athlete from leaving.
      await Promise.all(
        [revokeApple, revokeStrava].map(revoke =>
          revoke(deps, userId).catch(error => log.warn(error, `${revoke.name} failed`)),
        ),
      );
      await deleteUser(pool, userId);
      // Whoever restores a backup must delete it again.
      log.warn({ userId }, 'Account deleted');
      response.sendStatus(204);
    });
}
