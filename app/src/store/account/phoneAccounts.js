import { difference } from 'es-toolkit';
import { removeQueryCache } from '../../api/queryCache.js';
import { readAccount, readAccounts, replaceAccount } from '../../db/accountFiles.js';

/** Removes all that this phone holds of an account that isn't open. */
export async function wipeAccount({ storage, database }, userId) {
  const { files } = await readAccount(storage, userId);
  const others = (await readAccounts(storage)).filter(account => account.id !== userId);
  const takenOver = others.flatMap(account => account.files);
  for (const name of difference(files, takenOver)) await (await database.open(name)).destroy();
  await removeQueryCache(storage, userId);
  await replaceAccount(storage, userId, null);
}

/**
 * Where a login leads to another account than before, and the old one wasn't deleted, a restored
 * server has lost it. Its file may be the only copy, so the new account takes it over.
 */
export async function listAccount({ storage }, { id, provider, authSubject }) {
  const login = `${provider}:${authSubject}`;
  const former = (await readAccounts(storage)).find(account => account.login === login);
  await replaceAccount(storage, former?.id ?? id, { ...former, id, login });
  if (former && former.id !== id) await removeQueryCache(storage, former.id);
}
