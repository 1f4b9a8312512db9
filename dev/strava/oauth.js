import { randomBytes } from 'node:crypto';
import { json, Router, urlencoded } from 'express';
import { fault } from './fault.js';

const HOUR_MS = 3_600_000;
const newSecret = () => randomBytes(20).toString('hex');

export function oauthRoutes({ athletes, clock, settings }) {
  const { STRAVA_CLIENT_ID: clientId, STRAVA_CLIENT_SECRET: clientSecret } = settings;
  const consents = new Map();

  const newGrant = scopes => ({
    scopes,
    accessToken: newSecret(),
    refreshToken: newSecret(),
    expiresAtMs: clock.now().getTime() + 6 * HOUR_MS,
  });

  const tokenReply = ({ accessToken, refreshToken, expiresAtMs }) => ({
    token_type: 'Bearer',
    access_token: accessToken,
    refresh_token: refreshToken,
    expires_at: Math.floor(expiresAtMs / 1000),
    expires_in: Math.floor((expiresAtMs - clock.now()) / 1000),
  });

  /** The consent page's "Authorize" button. It answers with what the redirect would carry. */
  function consent({ body }, response) {
    if (body.client_id !== clientId) return fault(response, 400, 'Application', 'client_id');
    const code = newSecret();
    consents.set(code, { athlete: athletes.get(body.login), scopes: body.scope.split(',') });
    response.json({ code, scope: body.scope });
  }

  function exchange({ code }, response) {
    const { athlete, scopes } = consents.get(code) ?? {};
    if (!consents.delete(code)) return fault(response, 400, 'RequestToken', 'code');
    athlete.grant = newGrant(scopes);
    const profile = { id: athlete.id, firstname: 'Robin', lastname: 'Marsh' };
    response.json({ ...tokenReply(athlete.grant), athlete: profile });
  }

  function refresh(body, response) {
    const athlete = athletes.holding('refreshToken', body.refresh_token);
    // Strava has been seen to call the field both `refresh_token` and `code`.
    if (!athlete) return fault(response, 400, 'RefreshToken', 'code');
    if (athlete.outage) return response.sendStatus(athlete.outage);
    athlete.refreshCount += 1;
    const { expiresAtMs, scopes } = athlete.grant;
    if (expiresAtMs - clock.now() <= HOUR_MS) athlete.grant = newGrant(scopes);
    response.json(tokenReply(athlete.grant));
  }

  function issueTokens({ body }, response) {
    if (body.client_id !== clientId || body.client_secret !== clientSecret) {
      return fault(response, 400, 'Application', 'client_id');
    }
    (body.grant_type === 'authorization_code' ? exchange : refresh)(body, response);
  }

  function revoke({ headers, body: { token } }, response) {
    if (headers.authorization !== `Basic ${btoa(`${clientId}:${clientSecret}`)}`) {
      return fault(response, 401, 'Application', '');
    }
    const athlete =
      athletes.holding('refreshToken', token) ?? athletes.holding('accessToken', token);
    if (athlete?.outage) return response.sendStatus(athlete.outage);
    if (athlete) athlete.grant = null;
    response.end();
  }

  return Router()
    .post('/mobile/authorize', json(), consent)
    .post('/token', urlencoded(), issueTokens)
    .post('/revoke', urlencoded(), revoke);
}
