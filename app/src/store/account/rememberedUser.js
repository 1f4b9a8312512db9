import { beginSession, endSessions } from '../../api/sessionTokens.js';

const KEY = 'user';

export async function recallUser({ storage, keychain }) {
  const user = JSON.parse(await storage.getItem(KEY));
  // A crash in the middle of signing in or out leaves a session with no user.
  if (!user) await Promise.allSettled([endSessions(keychain)]);
  return user;
}

export async function rememberUser({ storage, keychain }, { user, token }) {
  await beginSession(keychain, { userId: user.id, token });
  await storage.setItem(KEY, JSON.stringify(user));
}

export async function forgetUser({ storage, keychain }) {
  await storage.removeItem(KEY);
  await endSessions(keychain);
}
