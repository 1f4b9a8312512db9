// Our server's side of Strava: it holds the secret and the refresh token.
import { Refusal } from '@tercet/core';

// Never persisted, since the answer holds the access token.
const queryKey = ['stravaAccess'];

const REFUSALS = {
  strava_scope: 'stravaScope',
  strava_state: 'stravaTooSlow',
  strava_code: 'stravaTooSlow',
};

function refuse({ response }) {
  throw new Refusal(REFUSALS[response?.data?.error] ?? 'stravaUnreachable');
}

const post = (backend, path, body) => backend.post(path, body).then(({ data }) => data, refuse);

/** `{status}` and, when connected, the athlete and an access token other than `rejectedToken`. */
export const fetchStravaAccess = ({ backend, queryClient }, rejectedToken) =>
  queryClient.fetchQuery({
    queryKey,
    queryFn: () => post(backend, '/strava/token', { rejectedToken }),
    staleTime: 0,
    gcTime: 0,
    retry: false,
    networkMode: 'always',
  });

/** Takes the athlete through Strava's consent page. Null if they turn back. */
export async function authorizeStrava({ backend, stravaAuth }) {
  const request = await post(backend, '/strava/authorization');
  const consent = await stravaAuth.authorize(request);
  return consent && post(backend, '/strava/connection', { ...consent, state: request.state });
}

export const revokeStrava = ({ backend }) => backend.delete('/strava/connection').catch(refuse);
