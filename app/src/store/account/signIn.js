import { MAX_KNOWN_USERS, Refusal, idsOf } from '@tercet/core';
import * as z from 'zod';
import { readAccounts } from '../../db/accountFiles.js';
import { failedWrite } from '../../db/failedWrite.js';
import { listAccount, wipeAccount } from './phoneAccounts.js';
import { rememberUser } from './rememberedUser.js';
import { inAccountTurn } from './turn.js';

const sessionReply = z.looseObject({
  token: z.string(),
  user: z.looseObject({ id: z.string() }),
  deletedUserIds: z.array(z.string()).default([]),
});

const enter = (context, { token, user, isNew, deletedUserIds }) =>
  inAccountTurn(context, async () => {
    const known = { ...user, isReturning: !isNew };
    for (const id of deletedUserIds) await wipeAccount(context, id);
    await listAccount(context, user);
    await rememberUser(context, { token, user: known });
    await context.switchAccount({ user: known, isNew });
  });

async function requestSession(context, provider) {
  try {
    const credential = await context.signIn[provider]();
    if (!credential) return null;
    const knownUserIds = idsOf(await readAccounts(context.storage)).slice(-MAX_KNOWN_USERS);
    const { data } = await context.backend.post('/auth/session', { ...credential, knownUserIds });
    return sessionReply.parse(data);
  } catch (error) {
    throw new Refusal(error.isAxiosError && !error.response ? 'serverUnreachable' : 'signInFailed');
  }
}

export const signIn = provider => async (_dispatch, _getState, context) => {
  const session = await requestSession(context, provider);
  if (session) await enter(context, session).catch(failedWrite(context.crashReports));
};
