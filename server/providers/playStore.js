import { JWT } from 'google-auth-library';
import { privateKey, text } from '../settingFields.js';
import { GOOGLE } from './googleSignIn.js';
import { createTokenVerifier, invalidIdentity } from './identityTokens.js';
import { invalidReceipt, STORE_TIMEOUT_MS } from './storeErrors.js';

export const playStoreSettings = {
  PLAY_PACKAGE_NAME: text,
  PLAY_SERVICE_ACCOUNT_EMAIL: text,
  PLAY_SERVICE_ACCOUNT_KEY: privateKey,
  PLAY_NOTIFICATION_AUDIENCE: text,
};

const PLAY = { ...GOOGLE, apiUrl: 'https://androidpublisher.googleapis.com', AuthClient: JWT };

// A cancelled subscription runs to the end of what was paid for.
const ENTITLED_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(
  state => `SUBSCRIPTION_STATE_${state}`,
);
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
const PURCHASE_TOKEN = /^\w[\w.-]{0,2000}$/;

export function createPlayStore(settings, clock, { issuer, keysUrl, apiUrl, AuthClient } = PLAY) {
  const client = new AuthClient({
    email: settings.PLAY_SERVICE_ACCOUNT_EMAIL,
    key: settings.PLAY_SERVICE_ACCOUNT_KEY,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
  });
  const audience = settings.PLAY_NOTIFICATION_AUDIENCE;
  const verifySender = createTokenVerifier({ keysUrl, issuer, audience }, clock);
  const appUrl = `${apiUrl}/androidpublisher/v3/applications/${settings.PLAY_PACKAGE_NAME}`;

  const call = (method, path) =>
    client.request({ method, url: `${appUrl}/purchases/${path}`, timeout: STORE_TIMEOUT_MS });

  async function fetchPurchase(token) {
    try {
      return (await call('GET', `subscriptionsv2/tokens/${token}`)).data;
    } catch (error) {
      if (UNKNOWN_TOKEN_STATUSES.includes(error.status)) return null;
      throw error;
    }
  }

  return {
    identifyReceipt(token) {
      if (!PURCHASE_TOKEN.test(token)) throw invalidReceipt();
      return token;
    },

    async identifyNotification(request) {
      const sender = await verifySender(request.get('Authorization')?.replace('Bearer ', ''));
      if (sender.email !== settings.PLAY_SERVICE_ACCOUNT_EMAIL || !sender.email_verified) {
        throw invalidIdentity();
      }
      const event = JSON.parse(Buffer.from(request.body.message.data, 'base64'));
      return (event.subscriptionNotification ?? event.voidedPurchaseNotification)?.purchaseToken;
    },

    async lookUp(token) {
      // Apart from the fetch, since Google refuses our own key with the status of an unknown token.
      await client.getAccessToken();
      const purchase = await fetchPurchase(token);
      if (!purchase) return null;

      const [item] = purchase.lineItems;
      const entitled = ENTITLED_STATES.includes(purchase.subscriptionState);
      const isUnacknowledged = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      // A resubscription made in the Play Store names only the subscription that ran out.
      const former = purchase.outOfAppPurchaseContext;
      const acknowledge = () =>
        call('POST', `subscriptions/${item.productId}/tokens/${token}:acknowledge`);
      return {
        productId: item.productId,
        accountId:
          purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
          former?.expiredExternalAccountIdentifiers?.obfuscatedExternalAccountId,
        entitledUntil: entitled ? new Date(item.expiryTime) : null,
        trial: Boolean(item.offerPhase?.freeTrial),
        renews: Boolean(item.autoRenewingPlan?.autoRenewEnabled),
        // A change of plan that is not paid for leaves the old subscription running.
        replaces: purchase.subscriptionState.includes('PENDING')
          ? null
          : (purchase.linkedPurchaseToken ?? former?.expiredPurchaseToken),
        ...(entitled && isUnacknowledged && { acknowledge }),
      };
    },
  };
}
