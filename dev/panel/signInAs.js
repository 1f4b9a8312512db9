import { selectUser } from '../../app/src/store/account/selectors.js';
import { signIn } from '../../app/src/store/account/signIn.js';
import { signOut } from '../../app/src/store/account/signOut.js';
import { createPlan } from '../../app/src/store/plans/index.js';
import { seedAccount } from '../athletes/seedAccount.js';

export async function signInAs(runtime, login) {
  const store = await runtime.start();
  if (selectUser(store.getState())) await store.dispatch(signOut());
  if (login.sample) await seedAccount(runtime.services, login);
  await runtime.services.signIn.login.set(login);
  await runtime.getStore().dispatch(signIn('apple'));
  if (login.goal) await runtime.getStore().dispatch(createPlan(login.goal));
}
