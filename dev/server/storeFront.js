// The App Store as its customers meet it, with one customer for each of our accounts. Their periods
// run on their phone's dev clock, whose time each request brings as `nowMs`.
import { PREMIUM_PRODUCTS } from '@tercet/core';
import axios from 'axios';
import dayjs from 'dayjs';
import { json, Router } from 'express';

const TRIAL = { unit: 'week', count: 2 };
const PERIODS = { yearly: 'year', monthly: 'month' };
const OFFERS = [
  { plan: 'yearly', displayPrice: '€59.99', price: 59.99 },
  { plan: 'monthly', displayPrice: '€7.99', price: 7.99 },
];

const later = (atMs, count, unit) => dayjs(atMs).add(count, unit).valueOf();

function renewed(purchase, nowMs) {
  if (!purchase.renews || purchase.endsMs > nowMs) return purchase;
  const endsMs = later(purchase.endsMs, 1, PERIODS[purchase.plan]);
  return renewed({ ...purchase, trial: false, endsMs }, nowMs);
}

/** What each thing that a customer does changes about their purchase. */
const ACTIONS = {
  look: () => ({}),
  buy: ({ hadTrial }, { plan, nowMs, trial = !hadTrial }) => ({
    plan,
    trial,
    productId: PREMIUM_PRODUCTS[plan],
    hadTrial: true,
    renews: true,
    endsMs: trial ? later(nowMs, TRIAL.count, TRIAL.unit) : later(nowMs, 1, PERIODS[plan]),
  }),
  switchRenewal: ({ renews }) => ({ renews: !renews }),
  lapse: () => ({ renews: false, endsMs: 0, hadTrial: true }),
  forget: () => ({ renews: false, endsMs: 0, hadTrial: false }),
};

export function devStoreFront({ url, clock, apple, findPurchase, sell }) {
  async function serve({ params: { id, action }, body }, response) {
    const held = renewed({ ...findPurchase(id) }, body.nowMs);
    const fields = { ...held, ...ACTIONS[action](held, body) };
    const offers = OFFERS.map(offer => ({ ...offer, trial: fields.hadTrial ? null : TRIAL }));
    if (fields.endsMs === undefined) return response.json({ offers });

    const untilMs = clock.now().getTime() + Math.max(fields.endsMs - body.nowMs, 0);
    const purchase = sell({ ...fields, id, accountId: id, state: 'active', untilMs });
    // A new purchase reaches our server through the phone, as its receipt. All else is announced.
    if (action !== 'buy') {
      await axios.post(`${url}/billing/notifications/apple`, apple.notificationOf(purchase).body);
    }
    response.json({ offers, receipt: apple.receiptOf(purchase), endsAt: new Date(fields.endsMs) });
  }

  return Router().post('/customers/:id/:action', json(), serve);
}
