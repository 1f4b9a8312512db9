import { randomUUID } from 'node:crypto';

export async function mishaps({ app, page, press, visit, stop, overlay }) {
  const subject = randomUUID();
  const inPanel = (role, name) =>
    app.inPanel(panel => panel.getByRole(role, { name, exact: true }).first().click());

  await app.startWithPlan({ subject });
  await app.show('Profile', 'Connections');
  await inPanel('radio', 'Denied');
  await press('connections.health.name.ios', 'switch');
  await press('connections.disclosure.confirm');
  await press('connections.strava.name', 'switch');
  await app.phone.getByRole('switch', { checked: true }).waitFor();
  await stop('Connections, access denied');
  await press('connections.strava.name', 'switch');
  await overlay('Disconnect dialog', 'common.cancel');
  await inPanel('button', 'Revoke access');
  await press('connections.syncNow');
  await stop('Connections, expired');
  await visit('Today, imports stalled', 'Today');

  await app.setOnline(false);
  for (const name of ['Connections', 'Paywall', 'Account']) {
    await visit(`${name}, offline`, 'Profile', name);
  }

  await page.evaluate(withholdPrices);
  await app.setOnline(true);
  await visit('Paywall, loading', 'Today', 'Paywall');

  await page.route('**/api/sync', route => route.abort());
  await page.evaluate(signUpElsewhere, `${subject}-2`);
  await app.signIn({ subject: `${subject}-2` });
  await app.phone.getByRole('progressbar').waitFor();
  await stop('Restoring, stalled');

  await app.setOnline(false);
  await press('account.signOut.action');
  await press('welcome.apple');
  await app.toast.waitFor();
  await stop('Welcome, offline');
}

/** Runs in the page: the app store never answers. */
function withholdPrices() {
  window.tercet.runtime.getStore().dispatch((_dispatch, _getState, { billing }) => {
    billing.getOffers = () => new Promise(() => {});
  });
}

/** Runs in the page: makes an account that this phone has never seen, and so has to restore. */
async function signUpElsewhere(subject) {
  const { http } = window.tercet.services;
  const identity = await http.post('/api/dev/identity', { provider: 'apple', subject });
  await http.post('/api/auth/session', identity.data);
}
