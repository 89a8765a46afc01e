import {z} from 'zod';

const PREMIUM_PLANS = ['yearly', 'monthly'] as const;
export type PremiumPlan = (typeof PREMIUM_PLANS)[number];

/** The auto-renewable subscriptions to create in App Store Connect, in one group. */
export const PREMIUM_PRODUCT_IDS: Record<PremiumPlan, string> = {
  yearly: 'app.stublight.premium.yearly',
  monthly: 'app.stublight.premium.monthly',
};

export function findPremiumPlan(productId: unknown): PremiumPlan | undefined {
  return PREMIUM_PLANS.find(plan => PREMIUM_PRODUCT_IDS[plan] === productId);
}

const MAX_SIGNED_DATA_LENGTH = 64_000;
const signedDataSchema = z.string().max(MAX_SIGNED_DATA_LENGTH);

export const transactionRequestSchema = z.object({
  signedTransaction: signedDataSchema,
});

export const storeNotificationSchema = z.object({
  signedPayload: signedDataSchema,
});

export const subscriptionSchema = z.object({
  status: z.enum(['active', 'lapsed', 'never']),
  /** Null unless the account has a store purchase. */
  plan: z.enum(PREMIUM_PLANS).nullable(),
  /** Null if premium never began, or if the server gives it to all users. */
  expiresAt: z.int().nullable(),
});

export type TransactionRequest = z.infer<typeof transactionRequestSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
