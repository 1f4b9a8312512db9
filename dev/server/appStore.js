import { AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { Router } from 'express';
import jwt from 'jsonwebtoken';
import { createCertificateChain, createKeyPair } from './certificateChain.js';

const APP = { bundleId: 'app.tercet', appAppleId: 1234 };
const STATUSES = {
  active: Status.ACTIVE,
  grace: Status.BILLING_GRACE_PERIOD,
  onHold: Status.BILLING_RETRY,
  expired: Status.EXPIRED,
  refunded: Status.REVOKED,
};

const { rootCertificate, sign } = createCertificateChain();
const apiKeys = createKeyPair();

export function devAppStore({ url, clock, findPurchase }) {
  const receiptOf = purchase =>
    sign({
      bundleId: purchase.bundleId ?? APP.bundleId,
      environment: purchase.environment,
      originalTransactionId: purchase.id,
      productId: purchase.productId,
      appAccountToken: purchase.accountId,
      expiresDate: purchase.state === 'grace' ? clock.now() - 1 : purchase.untilMs,
      offerDiscountType: purchase.trial ? 'FREE_TRIAL' : undefined,
    });

  function answerStatuses(request, response) {
    jwt.verify(request.get('Authorization').replace('Bearer ', ''), apiKeys.publicKey);
    const purchase = findPurchase(request.params.id);
    if (!purchase) return response.status(404).json({ errorCode: 4040010 });
    const latest = {
      originalTransactionId: purchase.id,
      status: STATUSES[purchase.state],
      signedTransactionInfo: receiptOf(purchase),
      signedRenewalInfo: sign({
        environment: purchase.environment,
        autoRenewStatus: Number(purchase.renews),
        gracePeriodExpiresDate: purchase.state === 'grace' ? purchase.untilMs : undefined,
      }),
    };
    response.json({ ...APP, data: [{ lastTransactions: [latest] }] });
  }

  class ApiClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, _query, method, body, headers) {
      return fetch(url + path, { method, body, headers });
    }
  }

  return {
    settings: {
      APP_STORE_APP_ID: APP.appAppleId,
      APP_STORE_ISSUER_ID: 'dev-issuer',
      APP_STORE_KEY_ID: 'DEVKEY',
      APP_STORE_PRIVATE_KEY: apiKeys.privateKey,
      APP_STORE_ROOT_CERTIFICATE: rootCertificate,
    },
    trust: { checksRevocation: false, ApiClient },
    routes: Router().get('/inApps/v1/subscriptions/:id', answerStatuses),
    receiptOf,
    notificationOf(purchase) {
      const { environment } = purchase;
      const data = { ...APP, environment, signedTransactionInfo: receiptOf(purchase) };
      return { headers: {}, body: { signedPayload: sign({ data }) } };
    },
  };
}
