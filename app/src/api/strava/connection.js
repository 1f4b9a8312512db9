// Our server's side of Strava: it holds the secret and the refresh token.
import { Refusal } from '@tercet/core';

const REFUSALS = {
  strava_scope: 'stravaScope',
  strava_state: 'stravaTooSlow',
  strava_code: 'stravaTooSlow',
  strava_unavailable: 'stravaFailing',
};

function refuse({ response }) {
  if (!response) throw new Refusal('stravaUnreachable');
  throw new Refusal(REFUSALS[response.data?.error] ?? 'serverFailing');
}

const post = (backend, path, body) => backend.post(path, body).then(({ data }) => data, refuse);

const accessQuery = (backend, rejectedToken) => ({
  // Not among the persisted keys, since the answer holds the access token.
  queryKey: ['stravaAccess'],
  queryFn: () => post(backend, '/strava/token', { rejectedToken }),
});

/** `{status}` and, when connected, the athlete and an access token other than `rejectedToken`. */
export const fetchStravaAccess = ({ backend, queryClient }, rejectedToken) =>
  queryClient.fetchQuery(accessQuery(backend, rejectedToken));

export const knownStravaAccess = ({ backend, queryClient }) =>
  queryClient.ensureQueryData(accessQuery(backend));

/** Takes the athlete through Strava's consent page. Null if they turn back. */
export async function authorizeStrava({ backend, stravaAuth }) {
  const request = await post(backend, '/strava/authorization');
  const consent = await stravaAuth.authorize(request);
  return consent && post(backend, '/strava/connection', { ...consent, state: request.state });
}

export const revokeStrava = ({ backend }, params) =>
  backend.delete('/strava/connection', { params }).catch(refuse);
