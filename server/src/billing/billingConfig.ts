import {z} from 'zod';

export const billingConfigSchema = z.object({
  /** The app's numeric Apple ID in App Store Connect. */
  APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
  /** TestFlight and App Review purchase in the sandbox, without paying. */
  APP_STORE_ACCEPTS_SANDBOX: z.stringbool().default(false),
  PREMIUM_FOR_ALL_USERS: z.stringbool().default(false),
});

export function isAppStoreConfigured(
  config: z.infer<typeof billingConfigSchema>,
): boolean {
  return config.APP_STORE_APP_ID !== undefined;
}
