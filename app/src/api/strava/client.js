import { Refusal } from '@tercet/core';
import axios from 'axios';
import { fetchStravaAccess } from './connection.js';
import { exhaustedUntil, scarceUntil } from './quota.js';
import { readActivity, readRecording, STREAM_KEYS } from './replies.js';

const lacksScope = ({ data }) => data?.errors?.[0]?.code === 'missing';
const activityPath = ({ externalId }) => `/activities/${encodeURIComponent(externalId)}`;

/** Reads one athlete's activities. Every failure is a Refusal that names its cause. */
export function createStravaClient(services, { athleteId, readsPrivate, accessToken }) {
  const { addresses, clock } = services;
  const http = axios.create({
    baseURL: addresses.stravaApi,
    timeout: 30_000,
    validateStatus: null,
  });
  let token = accessToken;
  let pauseEnd = null;

  async function send(path, params) {
    const headers = { Authorization: `Bearer ${token}` };
    const response = await http.get(path, { params, headers }).catch(() => null);
    if (!response) throw new Refusal('stravaUnreachable');
    pauseEnd = scarceUntil(response.headers, clock.now());
    if (response.status === 401 && lacksScope(response)) throw new Refusal('stravaScope');
    return response;
  }

  async function renewToken() {
    const renewed = await fetchStravaAccess(services, token);
    if (!renewed.accessToken) throw new Refusal('stravaExpired');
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
    throw new Refusal(status === 401 || status === 403 ? 'stravaRejectsApp' : 'stravaFailing');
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
