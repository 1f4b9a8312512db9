import jwt from 'jsonwebtoken';
import jwks from 'jwks-rsa';
import { HttpError } from '../HttpError.js';

const CLOCK_TOLERANCE_S = 5;

export const invalidIdentity = cause => new HttpError(401, 'invalid_identity', { cause });

function refusingErrors(read) {
  try {
    return read();
  } catch (error) {
    throw invalidIdentity(error);
  }
}

/** Checks an OpenID Connect token against its provider's published keys, and gives its claims. */
export function createTokenVerifier({ keysUrl, issuer, audience }, clock) {
  const keys = jwks({ jwksUri: keysUrl, timeout: 10_000 });
  const issuers = [issuer].flat();

  return async (token, { nonce } = {}) => {
    const { header, payload } = refusingErrors(() => jwt.decode(token, { complete: true })) ?? {};
    // Keys are fetched only for a token that at least claims to be this provider's.
    if (typeof header?.kid !== 'string' || !issuers.includes(payload?.iss)) throw invalidIdentity();

    const key = await keys.getSigningKey(header.kid).catch(error => {
      if (error instanceof jwks.SigningKeyNotFoundError) throw invalidIdentity(error);
      throw new HttpError(503, 'provider_unavailable', { cause: error });
    });
    const claims = refusingErrors(() =>
      jwt.verify(token, key.getPublicKey(), {
        algorithms: ['RS256'],
        issuer,
        audience,
        nonce,
        clockTimestamp: clock.now() / 1000,
        clockTolerance: CLOCK_TOLERANCE_S,
      }),
    );
    // jsonwebtoken takes a token with no expiry as valid for ever.
    if (!claims.exp || !claims.sub) throw invalidIdentity();
    return claims;
  };
}
