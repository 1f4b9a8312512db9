import { Refusal } from '@tercet/core';
import { rememberUser } from './rememberedUser.js';
import { inAccountTurn } from './turn.js';
import { wipeFormerAccount } from './wipe.js';

const enter = (context, { token, user, isNew }) =>
  inAccountTurn(context, async () => {
    const known = { ...user, isReturning: !isNew };
    await wipeFormerAccount(context, user);
    await rememberUser(context, { token, user: known });
    await context.switchAccount({ user: known, isNew });
  });

export const signIn = provider => async (_dispatch, _getState, context) => {
  try {
    const credential = await context.signIn[provider]();
    if (!credential) return;
    await enter(context, (await context.backend.post('/auth/session', credential)).data);
  } catch (error) {
    throw new Refusal(error.isAxiosError && !error.response ? 'serverUnreachable' : 'signInFailed');
  }
};
