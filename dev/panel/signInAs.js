import { selectUser } from '../../app/src/store/account/selectors.js';
import { signIn } from '../../app/src/store/account/signIn.js';
import { signOut } from '../../app/src/store/account/signOut.js';
import { connect } from '../../app/src/store/imports/index.js';
import { createPlan } from '../../app/src/store/plans/index.js';
import { seedAccount } from '../athletes/seedAccount.js';

export async function signInAs(runtime, login) {
  const store = await runtime.start();
  if (selectUser(store.getState())) await store.dispatch(signOut());
  const isNew = login.sample && (await seedAccount(runtime.services, login));
  await runtime.services.signIn.login.set(login);
  await runtime.getStore().dispatch(signIn('apple'));
  if (isNew && login.premium) await runtime.services.localStore.startTrial();
  if (login.connects) await runtime.getStore().dispatch(connect(login.connects));
  if (login.goal) await runtime.getStore().dispatch(createPlan(login.goal));
}
