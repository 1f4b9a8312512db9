import { remembered } from './remembered.js';

const GRANTS = {
  all: 'read,activity:read,activity:read_all',
  public: 'read,activity:read',
  unticked: 'read',
};

/** Strava's consent page, and the remote control of this phone's athlete on the local Strava. */
export async function createStravaAuth({ storage, http, apiUrl }) {
  const strava = http.create({ baseURL: `${apiUrl}/dev/strava` });
  const consent = await remembered(storage, 'stravaConsent', 'all');
  const login = await remembered(storage, 'stravaLogin', Math.random().toString(36).slice(2));
  await login.set(login.get());

  return {
    async authorize({ clientId }) {
      const scope = GRANTS[consent.get()];
      const form = { client_id: clientId, login: login.get(), scope };
      return scope ? (await strava.post('/oauth/mobile/authorize', form)).data : null;
    },

    consent,
    login: login.get(),
    control: (name, body) => strava.post(`/controls/${login.get()}/${name}`, body),
  };
}
