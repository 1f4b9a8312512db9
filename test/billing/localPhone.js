import { phoneServices, startOfflinePhone } from '../support/phone.js';

/** A phone that reaches no server. The local store has a network and a clock of its own, in `shop`. */
export async function startPhoneWithStore() {
  const shop = await phoneServices();
  await shop.network.online.set(true);
  return { shop, ...(await startOfflinePhone({ createBilling: shop.createBilling })) };
}
