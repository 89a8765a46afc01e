import {Environment, SignedDataVerifier} from '@apple/app-store-server-library';
import {z} from 'zod';
import {PREMIUM_PRODUCT_IDS} from '@stublight/domain/billing/billingSchemas';
import type {Config} from '../config';
import {HttpError} from '../http/HttpError';
import {isAppStoreConfigured} from './billingConfig';

/** Certificates are checked at the data's `signedDate`, without a request to Apple's OCSP responder. */
const ENABLE_ONLINE_CHECKS = false;

const premiumTransactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  productId: z.enum(PREMIUM_PRODUCT_IDS),
  /** The id of the account that made the purchase. A purchase outside the app has none. */
  appAccountToken: z.guid().optional(),
  isUpgraded: z.boolean().optional(),
  purchaseDate: z.coerce.date(),
  signedDate: z.coerce.date(),
  expiresDate: z.coerce.date(),
  revocationDate: z.coerce.date().optional(),
  gracePeriodExpiresDate: z.coerce.date().optional(),
});

export type PremiumTransaction = z.infer<typeof premiumTransactionSchema>;

/** Each method rejects forged data, and returns undefined for genuine data that holds no premium purchase. */
interface AppStoreVerifier {
  verifyTransaction(
    signedTransaction: string,
  ): Promise<PremiumTransaction | undefined>;
  verifyNotification(
    signedPayload: string,
  ): Promise<PremiumTransaction | undefined>;
}

async function decodeNotifiedTransaction(
  verifier: SignedDataVerifier,
  signedPayload: string,
): Promise<unknown> {
  const {data} = await verifier.verifyAndDecodeNotification(signedPayload);
  if (data?.signedTransactionInfo === undefined) return undefined;
  const renewalInfo = data.signedRenewalInfo
    ? await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo)
    : undefined;
  return {
    ...(await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo)),
    gracePeriodExpiresDate: renewalInfo?.gracePeriodExpiresDate,
  };
}

export function createAppStoreVerifier(
  config: Config,
  rootCertificate: Buffer,
): AppStoreVerifier {
  const environments = config.APP_STORE_ACCEPTS_SANDBOX
    ? [Environment.PRODUCTION, Environment.SANDBOX]
    : [Environment.PRODUCTION];

  function createVerifier(environment: Environment): SignedDataVerifier {
    return new SignedDataVerifier(
      [rootCertificate],
      ENABLE_ONLINE_CHECKS,
      environment,
      config.APPLE_BUNDLE_ID,
      config.APP_STORE_APP_ID,
    );
  }

  async function decodeInAnyEnvironment(
    decodeTransaction: (verifier: SignedDataVerifier) => Promise<unknown>,
  ): Promise<PremiumTransaction | undefined> {
    if (!isAppStoreConfigured(config))
      throw new HttpError(501, 'not_configured', 'APP_STORE_APP_ID is not set');
    const transaction = await Promise.any(
      environments.map(createVerifier).map(decodeTransaction),
    ).catch(() => {
      throw new HttpError(
        400,
        'invalid_transaction',
        `The App Store did not sign the data for bundle ${config.APPLE_BUNDLE_ID} in environment ${environments.join(' or ')}`,
      );
    });
    return premiumTransactionSchema.safeParse(transaction).data;
  }

  return {
    verifyTransaction: signedTransaction =>
      decodeInAnyEnvironment(verifier =>
        verifier.verifyAndDecodeTransaction(signedTransaction),
      ),
    verifyNotification: signedPayload =>
      decodeInAnyEnvironment(verifier =>
        decodeNotifiedTransaction(verifier, signedPayload),
      ),
  };
}
