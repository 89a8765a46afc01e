import {z} from 'zod';

/** The apps that may open this server's share links in place of the browser. */
export const sharingConfigSchema = z.object({
  /** `<team id>.<bundle id>` */
  APP_LINKS_IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/)
    .optional(),
  APP_LINKS_ANDROID_PACKAGE: z.string().default('app.stublight'),
  /** The SHA-256 fingerprint of the app signing certificate, as `AB:CD:…`. */
  APP_LINKS_ANDROID_FINGERPRINT: z
    .string()
    .toUpperCase()
    .regex(/^([A-F\d]{2}:){31}[A-F\d]{2}$/)
    .optional(),
});
