import {z} from 'zod';
import {createListSchema} from '../variableSchemas';

export const appLinkConfigSchema = z.object({
  APP_LINK_APPLE_APP_IDS: createListSchema(
    z.string().regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'Must be TEAM_ID.BUNDLE_ID'),
  ),
  APP_LINK_ANDROID_PACKAGE: z.string().default('app.stublight'),
  APP_LINK_ANDROID_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(
        /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
        'Must be a SHA-256 fingerprint with colons',
      ),
  ),
});
