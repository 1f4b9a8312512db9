import { generateKeyPairSync } from 'node:crypto';
import { Router } from 'express';
import { JWT } from 'google-auth-library';
import jwt from 'jsonwebtoken';

const ACCESS_TOKEN = 'dev-play-token';
const STATES = {
  pending: 'PENDING',
  active: 'ACTIVE',
  grace: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const publicKey = { ...keys.publicKey.export({ format: 'jwk' }), kid: 'dev', alg: 'RS256' };

const settings = {
  PLAY_PACKAGE_NAME: 'app.tercet',
  PLAY_SERVICE_ACCOUNT_EMAIL: 'play@tercet.example',
  PLAY_SERVICE_ACCOUNT_KEY: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  PLAY_NOTIFICATION_AUDIENCE: 'https://tercet.example/billing/notifications/google',
};
const PURCHASES = `/androidpublisher/v3/applications/${settings.PLAY_PACKAGE_NAME}/purchases`;

/** Holds a token that never runs out, so it never asks Google for one. */
class AuthClient extends JWT {
  credentials = { access_token: ACCESS_TOKEN };
}

const stateOf = ({ state, renews }) => (state === 'active' && !renews ? 'CANCELED' : STATES[state]);

/** A resubscription in the Play Store names only what it follows, and that until it is acknowledged. */
const outOfAppContextOf = ({ follows, finished }) =>
  follows && !finished
    ? {
        expiredPurchaseToken: follows.id,
        expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: follows.accountId },
      }
    : undefined;

const describe = purchase => ({
  subscriptionState: `SUBSCRIPTION_STATE_${stateOf(purchase)}`,
  acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.finished ? 'ACKNOWLEDGED' : 'PENDING'}`,
  linkedPurchaseToken: purchase.replaces,
  externalAccountIdentifiers: { obfuscatedExternalAccountId: purchase.accountId },
  outOfAppPurchaseContext: outOfAppContextOf(purchase),
  lineItems: [
    {
      productId: purchase.productId,
      expiryTime: new Date(purchase.untilMs),
      autoRenewingPlan: purchase.renews ? { autoRenewEnabled: true } : {},
      offerPhase: purchase.trial ? { freeTrial: {} } : { basePrice: {} },
    },
  ],
});

export function devPlayStore({ url, clock, findPurchase }) {
  const withPurchase = answer => (request, response) => {
    if (request.get('Authorization') !== `Bearer ${ACCESS_TOKEN}`) return response.sendStatus(401);
    const purchase = findPurchase(request.params.token);
    if (!purchase) return response.status(400).json({ error: { message: 'Invalid Value' } });
    response.json(answer(purchase));
  };

  function acknowledge(purchase) {
    purchase.finished = true;
    return {};
  }

  return {
    settings,
    trust: { issuer: url, keysUrl: `${url}/keys`, apiUrl: url, AuthClient },
    routes: Router()
      .get('/keys', (_, response) => response.json({ keys: [publicKey] }))
      .get(`${PURCHASES}/subscriptionsv2/tokens/:token`, withPurchase(describe))
      .post(
        `${PURCHASES}/subscriptions/:id/tokens/:token\\:acknowledge`,
        withPurchase(acknowledge),
      ),
    receiptOf: purchase => purchase.id,

    /** A push from Pub/Sub. `claims` replace those of the real sender. */
    notificationOf({ id, state }, claims) {
      const sender = {
        iss: url,
        sub: 'pub-sub',
        aud: settings.PLAY_NOTIFICATION_AUDIENCE,
        email: settings.PLAY_SERVICE_ACCOUNT_EMAIL,
        email_verified: true,
        exp: Math.floor(clock.now() / 1000) + 600,
        ...claims,
      };
      const token = jwt.sign(sender, keys.privateKey, { algorithm: 'RS256', keyid: publicKey.kid });
      const kind = state === 'refunded' ? 'voidedPurchaseNotification' : 'subscriptionNotification';
      const data = btoa(JSON.stringify({ [kind]: { purchaseToken: id } }));
      return { headers: { Authorization: `Bearer ${token}` }, body: { message: { data } } };
    },
  };
}
