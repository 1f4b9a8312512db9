import { forgetUser } from './rememberedUser.js';

export const signOut = () => async (_dispatch, _getState, context) => {
  await forgetUser(context);
  await context.switchAccount({ user: null });
};
