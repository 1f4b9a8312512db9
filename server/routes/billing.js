import { json, Router } from 'express';
import * as z from 'zod';
import { HttpError } from '../HttpError.js';
import { limitByAddress } from '../middleware/rateLimits.js';
import { checkedStatus, checkPurchase, storedStatus } from '../premium.js';
import { invalidReceipt } from '../providers/storeErrors.js';

const claim = z.object({
  store: z.enum(['apple', 'google']),
  receipt: z.string().min(1).max(20_000),
});

export const billingRoutes = deps =>
  Router()
    .get('/billing/status', async ({ userId, log }, response) => {
      response.json(await checkedStatus(deps, userId, log));
    })
    .post('/billing/purchases', async ({ body, userId }, response) => {
      const { store, receipt } = claim.parse(body);
      const purchaseId = await deps.stores[store].identifyReceipt(receipt);
      const purchase = await checkPurchase(deps, { store, purchaseId }, userId);
      if (!purchase) throw invalidReceipt();
      if (purchase.ownerId !== userId) throw new HttpError(409, 'other_account');
      response.json(await storedStatus(deps, userId));
    });

export function storeNotificationRoutes(deps) {
  const follow = store => async (request, response) => {
    const purchaseId = await deps.stores[store].identifyNotification(request);
    const purchase = purchaseId && (await checkPurchase(deps, { store, purchaseId }));
    // A pending payment can clear with the app closed, and Play refunds what nobody acknowledges.
    if (purchase?.ownerId) await purchase.acknowledge?.();
    response.status(204).end();
  };

  return Router()
    .use('/billing/notifications', limitByAddress(deps.settings.REQUESTS_PER_MINUTE), json())
    .post('/billing/notifications/apple', follow('apple'))
    .post('/billing/notifications/google', follow('google'));
}
