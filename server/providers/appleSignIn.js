import { createHash } from 'node:crypto';
import axios from 'axios';
import jwt from 'jsonwebtoken';
import * as z from 'zod';
import { privateKey, text } from '../settingFields.js';
import { createTokenVerifier, invalidIdentity } from './identityTokens.js';

export const appleSignInSettings = {
  APPLE_BUNDLE_ID: text,
  APPLE_SERVICES_ID: text,
  APPLE_REDIRECT_URI: z.url(),
  APPLE_TEAM_ID: text,
  APPLE_SIGN_IN_KEY_ID: text,
  APPLE_SIGN_IN_PRIVATE_KEY: privateKey,
};

/** The issuer is no setting, so that no setting can make production trust another one. */
export function createAppleSignIn(settings, clock, issuer = 'https://appleid.apple.com') {
  const audience = [settings.APPLE_BUNDLE_ID, settings.APPLE_SERVICES_ID];
  const verifyToken = createTokenVerifier(
    { keysUrl: `${issuer}/auth/keys`, issuer, audience },
    clock,
  );
  const apple = axios.create({ baseURL: `${issuer}/auth`, timeout: 10_000 });

  const clientSecret = clientId =>
    jwt.sign({ iat: Math.floor(clock.now() / 1000) }, settings.APPLE_SIGN_IN_PRIVATE_KEY, {
      algorithm: 'ES256',
      keyid: settings.APPLE_SIGN_IN_KEY_ID,
      issuer: settings.APPLE_TEAM_ID,
      subject: clientId,
      audience: issuer,
      expiresIn: '5m',
    });

  const post = (path, clientId, fields) =>
    apple.post(
      path,
      new URLSearchParams({
        client_id: clientId,
        client_secret: clientSecret(clientId),
        ...fields,
      }),
    );

  return {
    async verify({ identityToken, nonce, name }) {
      if (!nonce) throw invalidIdentity();
      const claims = await verifyToken(identityToken, {
        nonce: createHash('sha256').update(nonce).digest('hex'),
      });
      return { subject: claims.sub, clientId: claims.aud, name };
    },

    /** Gives the refresh token that deleting the account must revoke. */
    async exchangeCode(code, { clientId, subject }) {
      const { data } = await post('/token', clientId, {
        code,
        grant_type: 'authorization_code',
        ...(clientId === settings.APPLE_SERVICES_ID && {
          redirect_uri: settings.APPLE_REDIRECT_URI,
        }),
      });
      if (jwt.decode(data.id_token).sub !== subject) throw new Error("Another person's code");
      return data.refresh_token;
    },

    revoke: (refreshToken, clientId) =>
      post('/revoke', clientId, { token: refreshToken, token_type_hint: 'refresh_token' }),
  };
}
