import { remembered } from './remembered.js';

export const DEFAULT_LOGIN = { subject: 'alex', name: 'Alex Moreau', about: 'Starts with no plan' };

/** Both providers' sheets, answered by the dev server's identity issuer for the chosen login. */
export async function createSignIn({ storage, http, apiUrl }) {
  const login = await remembered(storage, 'login', DEFAULT_LOGIN);
  const outcome = await remembered(storage, 'signInOutcome', 'succeeds');

  async function credential(provider) {
    if (outcome.get() === 'cancelled') return null;
    if (outcome.get() === 'fails') throw new Error(`${provider} refused the sign-in`);
    const { subject, name } = login.get();
    return (await http.post(`${apiUrl}/dev/identity`, { provider, subject, name })).data;
  }

  return { login, outcome, apple: () => credential('apple'), google: () => credential('google') };
}
