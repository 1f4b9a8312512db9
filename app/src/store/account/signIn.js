import { Refusal } from '@tercet/core';
import { rememberUser } from './rememberedUser.js';

export const signIn = provider => async (_dispatch, _getState, context) => {
  try {
    const credential = await context.signIn[provider]();
    if (!credential) return;
    const { data } = await context.backend.post('/auth/session', credential);
    await rememberUser(context, data);
    await context.switchAccount({ user: data.user, isNew: data.isNew });
  } catch (error) {
    throw new Refusal(error.isAxiosError && !error.response ? 'serverUnreachable' : 'signInFailed');
  }
};
