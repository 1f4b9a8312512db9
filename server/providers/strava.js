import axios from 'axios';
import * as z from 'zod';
import { HttpError } from '../HttpError.js';
import { text } from '../settingFields.js';

export const stravaSettings = {
  STRAVA_CLIENT_ID: text.optional(),
  STRAVA_CLIENT_SECRET: text.optional(),
  STRAVA_REDIRECT_URI: z.url().optional(),
  STRAVA_VERIFY_TOKEN: text.optional(),
  STRAVA_OAUTH_URL: z.url().default('https://www.strava.com/oauth'),
};

const CREDENTIALS = ['STRAVA_CLIENT_ID', 'STRAVA_CLIENT_SECRET', 'STRAVA_REDIRECT_URI'];

const refreshReply = z.object({ access_token: text, refresh_token: text, expires_in: z.number() });
const exchangeReply = refreshReply.extend({
  scope: z.string().nullish(),
  athlete: z.object({
    id: z.number(),
    id_str: text.nullish(),
    firstname: z.string().nullish(),
    lastname: z.string().nullish(),
  }),
});

// By resource, since the field that Strava names for one fault varies.
const blames = (error, ...resources) =>
  error.response?.data?.errors?.some(({ resource }) => resources.includes(resource));
const unavailable = cause => new HttpError(502, 'strava_unavailable', { cause });

/** Null where no credentials are set: Tercet is complete without Strava. */
export function createStrava(settings, clock) {
  const missing = CREDENTIALS.filter(name => !settings[name]);
  if (missing.length === CREDENTIALS.length) return null;
  if (missing.length) throw new Error(`Strava also needs ${missing.join(' and ')}.`);

  const { STRAVA_CLIENT_ID: clientId, STRAVA_CLIENT_SECRET: secret } = settings;
  const oauth = axios.create({ baseURL: settings.STRAVA_OAUTH_URL, timeout: 10_000 });

  async function requestTokens(schema, fields) {
    const form = new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields });
    return schema.parse((await oauth.post('/token', form)).data);
  }

  const tokensOf = reply => ({
    accessToken: reply.access_token,
    refreshToken: reply.refresh_token,
    expiresAt: new Date(clock.now().getTime() + reply.expires_in * 1000),
  });

  return {
    consentPage: {
      authorizeUrl: oauth.getUri({ url: '/mobile/authorize' }),
      tokenUrl: oauth.getUri({ url: '/token' }),
      clientId,
      redirectUri: settings.STRAVA_REDIRECT_URI,
      scope: 'activity:read,activity:read_all',
    },

    async exchange(code) {
      try {
        const reply = await requestTokens(exchangeReply, {
          grant_type: 'authorization_code',
          code,
        });
        const { athlete, scope } = reply;
        return {
          ...tokensOf(reply),
          scope,
          athleteId: athlete.id_str ?? String(athlete.id),
          athleteName: [athlete.firstname, athlete.lastname].join(' ').trim(),
        };
      } catch (error) {
        const isCodeRefused = blames(error, 'AuthorizationCode', 'RequestToken');
        throw isCodeRefused ? new HttpError(400, 'strava_code') : unavailable(error);
      }
    },

    /** New tokens, or null if Strava no longer honours this one. */
    async refresh(refreshToken) {
      try {
        const fields = { grant_type: 'refresh_token', refresh_token: refreshToken };
        return tokensOf(await requestTokens(refreshReply, fields));
      } catch (error) {
        if (blames(error, 'RefreshToken')) return null;
        throw unavailable(error);
      }
    },

    async revoke(token) {
      const auth = { username: clientId, password: secret };
      try {
        await oauth.post('/revoke', new URLSearchParams({ token }), { auth });
      } catch (error) {
        // A 400 finds fault with the token, which is then as dead as revoking would make it.
        if (error.status !== 400) throw unavailable(error);
      }
    },
  };
}
