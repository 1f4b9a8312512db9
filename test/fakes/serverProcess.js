// The real server and its stand-ins, in a process of their own: the phone's Jest can't load them.
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
const { identity, strava } = server.standIns;

process.on('message', login =>
  process.send({
    apple: identity.appleGrants.size > 0,
    strava: Boolean(strava.athletes.get(login).grant),
  }),
);
process.on('disconnect', () => server.close());
process.send({ url: server.url, settings: identity.settings });
