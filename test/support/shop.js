import { startTestServer } from './server.js';

export const DAY_MS = 86_400_000;

/** A test server, seen from one store and its customers. */
export async function startShop(store) {
  const server = await startTestServer();
  const { sell, setDown, ...stores } = server.standIns.stores;
  const { receiptOf, notificationOf } = stores[store];

  const deliver = ({ headers = {}, body }) =>
    server.api.post(`/billing/notifications/${store}`).set(headers).send(body);

  async function customer() {
    const session = await server.signIn();
    const buy = fields => sell({ accountId: session.user.id, ...fields });
    const claim = receipt => session.api.post('/billing/purchases').send({ store, receipt });
    return {
      ...session,
      buy,
      claim,
      status: async () => (await session.api.get('/billing/status').expect(200)).body,
      async subscribe(fields) {
        const purchase = buy(fields);
        await claim(receiptOf(purchase)).expect(200);
        return purchase;
      },
    };
  }

  return {
    ...server,
    store,
    sell,
    setDown,
    receiptOf,
    notificationOf,
    deliver,
    customer,
    change: (purchase, fields) =>
      deliver(notificationOf(Object.assign(purchase, fields))).expect(204),
  };
}
