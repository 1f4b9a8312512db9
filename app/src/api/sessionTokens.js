// The keychain holds a list of `{userId, token, isEnded}`: the session in use, and any that were
// ended on this phone and that the server has yet to hear of.
import { limitAsync } from 'es-toolkit';

export const readSessions = async keychain => JSON.parse((await keychain.get()) || '[]');

export const readToken = async keychain =>
  (await readSessions(keychain)).find(session => !session.isEnded)?.token;

const update = limitAsync(async (keychain, edit) => {
  const sessions = edit(await readSessions(keychain));
  await (sessions.length ? keychain.set(JSON.stringify(sessions)) : keychain.clear());
}, 1);

const ended = sessions => sessions.map(session => ({ ...session, isEnded: true }));

export const beginSession = (keychain, session) =>
  update(keychain, sessions => [...ended(sessions), session]);

export const endSessions = keychain => update(keychain, ended);

export const dropSession = (keychain, { token }) =>
  update(keychain, sessions => sessions.filter(session => session.token !== token));
