import { afterAll, beforeAll } from '@jest/globals';
import { phoneServices, startOfflinePhone } from '../support/phone.js';
import { startTestServer } from '../support/server.js';

/** The dev Billing of `services` for a new account, or for `subject` again. */
export async function localBilling(server, services, subject) {
  const { token, user } = await server.signIn({ subject });
  const headers = { Authorization: `Bearer ${token}` };
  const backend = services.http.create({ baseURL: server.url, headers });
  return services.createBilling({ user, backend });
}

/** Starts phones that sync nothing. Their store has a network and a clock of its own, in `shop`. */
export function phonesWithStore() {
  let server;
  beforeAll(async () => (server = await startTestServer()));
  afterAll(() => server.close());

  return async subject => {
    const shop = await phoneServices({ apiUrl: server.url });
    const billing = await localBilling(server, shop, subject);
    return { server, shop, ...(await startOfflinePhone({ createBilling: () => billing })) };
  };
}
