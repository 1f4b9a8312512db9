// Speaks Strava's protocol to the real provider and the app's real client.
import { Router } from 'express';
import { createStrava } from '../../server/providers/strava.js';
import { apiRoutes } from '../strava/api.js';
import { createAthletes } from '../strava/athletes.js';
import { controlRoutes } from '../strava/controls.js';
import { oauthRoutes } from '../strava/oauth.js';

export function devStrava({ url, clock }) {
  const strava = {
    clock,
    athletes: createAthletes(),
    settings: {
      STRAVA_CLIENT_ID: '1234',
      STRAVA_CLIENT_SECRET: 'dev',
      STRAVA_REDIRECT_URI: 'app.tercet://localhost/strava',
      STRAVA_OAUTH_URL: `${url}/dev/strava/oauth`,
      STRAVA_VERIFY_TOKEN: 'dev',
    },
    announceRevocation: ({ id }) =>
      fetch(`${url}/strava/events`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({
          aspect_type: 'update',
          object_type: 'athlete',
          object_id: id,
          owner_id: id,
          updates: { authorized: 'false' },
        }),
      }),
  };
  return {
    ...strava,
    createProvider: settings => createStrava(settings, clock),
    routes: Router()
      .use('/dev/strava/oauth', oauthRoutes(strava))
      .use('/dev/strava/api/v3', apiRoutes(strava))
      .use('/dev/strava/controls', controlRoutes(strava)),
  };
}
