import { Refusal } from '@tercet/core';
import { fetchStravaAccess, knownStravaAccess } from './connection.js';
import { exhaustedUntil, scarceUntil } from './quota.js';
import { readActivity, readRecording, STREAM_KEYS } from './replies.js';

const REJECTS_APP = [401, 403];

const lacksScope = ({ data }) => data?.errors?.[0]?.code === 'missing';
const activityPath = ({ externalId }) => `/activities/${encodeURIComponent(externalId)}`;

/** Reads one athlete's activities. Every failure is a Refusal that names its cause. */
export async function openStravaClient(services) {
  const { athleteId, readsPrivate, accessToken } = await knownStravaAccess(services);
  if (!accessToken) throw new Refusal('stravaExpired');

  const { addresses, clock, http, signal } = services;
  const strava = http.create({
    baseURL: addresses.stravaApi,
    timeout: 30_000,
    validateStatus: null,
    signal,
  });
  let token = accessToken;
  let pauseEnd = null;

  async function send(path, params) {
    const headers = { Authorization: `Bearer ${token}` };
    const response = await strava.get(path, { params, headers }).catch(() => null);
    if (!response) throw new Refusal('stravaUnreachable');
    pauseEnd = scarceUntil(response.headers, clock.now());
    if (response.status === 401 && lacksScope(response)) throw new Refusal('stravaScope');
    return response;
  }

  async function renewToken() {
    const renewed = await fetchStravaAccess(services, token);
    if (!renewed.accessToken) throw new Refusal('stravaExpired');
    // Reconnected on another phone as someone else, or with less access: 404s would mislead.
    if (renewed.athleteId !== athleteId || renewed.readsPrivate !== readsPrivate) {
      throw new Refusal('stravaFailing');
    }
    token = renewed.accessToken;
  }

  /** The reply's body, or null for a 404. */
  async function get(path, params) {
    let response = await send(path, params);
    if (response.status === 401) {
      await renewToken();
      response = await send(path, params);
    }
    const { status, data, headers } = response;
    if (status === 200) return data ?? {};
    if (status === 404) return null;
    if (status === 429) {
      throw new Refusal('stravaBusy', { until: exhaustedUntil(headers, clock.now()) });
    }
    throw new Refusal(REJECTS_APP.includes(status) ? 'stravaRejectsApp' : 'stravaFailing');
  }

  return {
    athleteId,
    readsPrivate,
    scarceUntil: () => pauseEnd,

    /** Sources that started before an instant in epoch seconds, newest first. */
    async list({ before, count }) {
      const replies = await get('/athlete/activities', { before, per_page: count });
      if (!Array.isArray(replies)) throw new Refusal('stravaFailing');
      return replies.flatMap(reply => readActivity(reply, athleteId)?.source ?? []);
    },

    /** `{source, calories, isRecorded}`, or null where Strava shows no such activity. */
    async activity(source) {
      const reply = await get(activityPath(source));
      if (reply === null) return null;
      const activity = readActivity(reply, athleteId);
      if (!activity) throw new Refusal('stravaFailing');
      return activity;
    },

    async recording(source) {
      const params = { keys: STREAM_KEYS, key_by_type: true };
      return readRecording(await get(`${activityPath(source)}/streams`, params), source);
    },
  };
}
