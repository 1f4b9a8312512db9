import { errorCodeOf } from '../../api/backend.js';
import { dropSession, readSessions } from '../../api/sessionTokens.js';
import { failedWrite } from '../../db/failedWrite.js';
import { wipeAccount } from './phoneAccounts.js';
import { forgetUser, recallUser } from './rememberedUser.js';
import { selectUser } from './selectors.js';
import { inAccountTurn } from './turn.js';

function sessionEndOf(error) {
  if (errorCodeOf(error) === 'account_deleted') return 'deleted';
  if (error.response?.status === 401) return 'expired';
}

/** Only a deletion wipes. Otherwise what is unsent stays for the account's return. */
const leave = (context, reason) =>
  inAccountTurn(context, async () => {
    const user = await recallUser(context);
    await forgetUser(context).catch(failedWrite(context.crashReports));
    await context.switchAccount({ user: null, signedOutBecause: reason });
    if (reason !== 'deleted') return;
    await Promise.all([context.health.disconnect(), user && wipeAccount(context, user.id)]);
  });

export const signOut = () => (_dispatch, _getState, context) => leave(context);

export const deleteAccount = () => async (_dispatch, _getState, context) => {
  await context.backend.delete('/account', { validateStatus: status => status === 204 });
  await leave(context, 'deleted');
};

/** Leaves the account as soon as any call finds that its session is over. */
export const watchSession = () => (_dispatch, _getState, context) =>
  context.backend.interceptors.response.use(undefined, async error => {
    const reason = sessionEndOf(error);
    if (reason && !error.config.isForEndedSession) await leave(context, reason);
    throw error;
  });

const revoke = (backend, token) =>
  backend
    .delete('/auth/session', {
      headers: { Authorization: `Bearer ${token}` },
      isForEndedSession: true,
      validateStatus: status => status === 204,
    })
    .catch(error => sessionEndOf(error) ?? Promise.reject(error));

/** Tells the server of each sign-out, however long ago it happened offline. */
export const revokeEndedSessions = () => async (_dispatch, getState, context) => {
  const sessions = await readSessions(context.keychain);
  for (const session of sessions.filter(({ isEnded }) => isEnded)) {
    const outcome = await revoke(context.backend, session.token);
    const isOpen = session.userId === selectUser(getState())?.id;
    if (outcome === 'deleted' && isOpen) return leave(context, outcome);
    await inAccountTurn(context, async () => {
      if (outcome === 'deleted') await wipeAccount(context, session.userId);
      await dropSession(context.keychain, session);
    });
  }
};
