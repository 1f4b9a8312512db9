import { Refusal } from '@tercet/core';
import * as z from 'zod';
import { failedWrite } from '../../db/failedWrite.js';
import { rememberUser } from './rememberedUser.js';
import { inAccountTurn } from './turn.js';
import { wipeFormerAccount } from './wipe.js';

const sessionReply = z.looseObject({ token: z.string(), user: z.looseObject({ id: z.string() }) });

const enter = (context, { token, user, isNew }) =>
  inAccountTurn(context, async () => {
    const known = { ...user, isReturning: !isNew };
    await wipeFormerAccount(context, user);
    await rememberUser(context, { token, user: known });
    await context.switchAccount({ user: known, isNew });
  });

async function requestSession(context, provider) {
  try {
    const credential = await context.signIn[provider]();
    if (!credential) return null;
    return sessionReply.parse((await context.backend.post('/auth/session', credential)).data);
  } catch (error) {
    throw new Refusal(error.isAxiosError && !error.response ? 'serverUnreachable' : 'signInFailed');
  }
}

export const signIn = provider => async (_dispatch, _getState, context) => {
  const session = await requestSession(context, provider);
  if (session) await enter(context, session).catch(failedWrite(context.crashReports));
};
