import { selectUser } from '../../app/src/store/account/selectors.js';
import { signIn } from '../../app/src/store/account/signIn.js';
import { signOut } from '../../app/src/store/account/signOut.js';

export async function signInAs(runtime, login) {
  const store = await runtime.start();
  if (selectUser(store.getState())) await store.dispatch(signOut());
  await runtime.services.signIn.login.set(login);
  await runtime.getStore().dispatch(signIn('apple'));
}
