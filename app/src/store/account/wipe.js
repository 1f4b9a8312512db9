import { removeQueryCache } from '../../api/queryCache.js';
import { openAccountDatabase } from '../../db/accountDatabase.js';

const KEY = 'accounts';

const readAccounts = async storage => JSON.parse(await storage.getItem(KEY)) ?? [];
const saveAccounts = (storage, accounts) => storage.setItem(KEY, JSON.stringify(accounts));

/** Removes all that this phone holds of an account that isn't open. */
export async function wipeAccount(context, userId) {
  const { storage } = context;
  await (await openAccountDatabase(context, userId)).destroy();
  await removeQueryCache(storage, userId);
  const others = (await readAccounts(storage)).filter(account => account.id !== userId);
  await saveAccounts(storage, others);
}

/** A login that now leads to a new account shows that the old one was deleted from elsewhere. */
export async function wipeFormerAccount(context, { id, provider, authSubject }) {
  const login = `${provider}:${authSubject}`;
  const accounts = await readAccounts(context.storage);
  const former = accounts.find(account => account.login === login);
  if (former && former.id !== id) await wipeAccount(context, former.id);
  const others = accounts.filter(account => account !== former);
  await saveAccounts(context.storage, [...others, { id, login }]);
}
