// Which files belong to each account on this phone: `{id, login, files}`. The last file is in use;
// any before it were damaged, and are set aside until the account is deleted.
const KEY = 'accounts';

const filesOf = account => account.files ?? [`tercet-${account.id}`];

export async function readAccounts(storage) {
  const accounts = JSON.parse(await storage.getItem(KEY)) ?? [];
  return accounts.map(account => ({ ...account, files: filesOf(account) }));
}

export async function readAccount(storage, id) {
  const accounts = await readAccounts(storage);
  return accounts.find(account => account.id === id) ?? { id, files: filesOf({ id }) };
}

/** Lists `account`, if there is one, in place of the account with this id. */
export async function replaceAccount(storage, id, account) {
  const others = (await readAccounts(storage)).filter(each => each.id !== id);
  await storage.setItem(KEY, JSON.stringify(others.concat(account ?? [])));
}
