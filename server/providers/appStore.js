import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { certificate, count, privateKey, text } from '../settingFields.js';
import { invalidReceipt, storeUnavailable } from './storeErrors.js';

export const appStoreSettings = {
  APP_STORE_APP_ID: count.min(1),
  APP_STORE_ISSUER_ID: text,
  APP_STORE_KEY_ID: text,
  APP_STORE_PRIVATE_KEY: privateKey,
  APP_STORE_ROOT_CERTIFICATE: certificate,
};

const APPLE = { checksRevocation: true, ApiClient: AppStoreServerAPIClient };

// App Review buys in the sandbox. Apple's two other environments check no signature.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

function entitledUntil(status, transaction, renewal) {
  if (status === Status.ACTIVE) return new Date(transaction.expiresDate);
  return status === Status.BILLING_GRACE_PERIOD ? new Date(renewal.gracePeriodExpiresDate) : null;
}

export function createAppStore(settings, { checksRevocation, ApiClient } = APPLE) {
  const environments = ENVIRONMENTS.map(name => ({
    name,
    verifier: new SignedDataVerifier(
      [Buffer.from(settings.APP_STORE_ROOT_CERTIFICATE)],
      checksRevocation,
      name,
      settings.APPLE_BUNDLE_ID,
      settings.APP_STORE_APP_ID,
    ),
    api: new ApiClient(
      settings.APP_STORE_PRIVATE_KEY,
      settings.APP_STORE_KEY_ID,
      settings.APP_STORE_ISSUER_ID,
      settings.APPLE_BUNDLE_ID,
      name,
    ),
  }));

  const verifyInEither = verify =>
    Promise.any(environments.map(({ verifier }) => verify(verifier))).catch(({ errors }) => {
      const outage = errors.find(
        error => error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE,
      );
      throw outage ? storeUnavailable(outage) : invalidReceipt(errors[0]);
    });

  async function identifyReceipt(receipt) {
    const { environment, originalTransactionId } = await verifyInEither(verifier =>
      verifier.verifyAndDecodeTransaction(receipt),
    );
    return `${environment}:${originalTransactionId}`;
  }

  return {
    identifyReceipt,

    async identifyNotification({ body }) {
      const { data } = await verifyInEither(verifier =>
        verifier.verifyAndDecodeNotification(body?.signedPayload),
      );
      return data?.signedTransactionInfo && identifyReceipt(data.signedTransactionInfo);
    },

    async lookUp(purchaseId) {
      const [environment, originalId] = purchaseId.split(':');
      const { api, verifier } = environments.find(({ name }) => name === environment);
      const { data: groups } = await api.getAllSubscriptionStatuses(originalId);
      const latest = groups
        .flatMap(group => group.lastTransactions)
        .find(item => item.originalTransactionId === originalId);
      if (!latest) return null;

      const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
      const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
      return {
        productId: transaction.productId,
        accountId: transaction.appAccountToken,
        entitledUntil: entitledUntil(latest.status, transaction, renewal),
        trial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
        renews: renewal.autoRenewStatus === AutoRenewStatus.ON,
      };
    },
  };
}
