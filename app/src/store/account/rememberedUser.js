const KEY = 'user';

export async function recallUser({ storage, keychain }) {
  const user = JSON.parse(await storage.getItem(KEY));
  // iOS keeps keychain items across a reinstall.
  if (!user) await Promise.allSettled([keychain.clear()]);
  return user;
}

export async function rememberUser({ storage, keychain }, { user, token }) {
  await keychain.set(token);
  await storage.setItem(KEY, JSON.stringify(user));
}

export async function forgetUser({ storage, keychain }) {
  await storage.removeItem(KEY);
  await keychain.clear();
}
