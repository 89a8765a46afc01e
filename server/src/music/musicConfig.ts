import {z} from 'zod';
import {HttpError} from '../http/HttpError';
import {applePrivateKeySchema} from '../variableSchemas';

const REQUIRED_VARIABLES = [
  'MUSIC_KIT_SCRIPT_URL',
  'MUSIC_TEAM_ID',
  'MUSIC_KEY_ID',
  'MUSIC_PRIVATE_KEY',
] as const;

export const musicConfigSchema = z
  .object({
    /** The origin of the Apple Music API: `https://api.music.apple.com`. Unset turns the music features off. */
    MUSIC_API_URL: z.url({protocol: /^https?$/}).optional(),
    /** MusicKit on the Web, for the link page: `https://js-cdn.music.apple.com/musickit/v3/musickit.js`. */
    MUSIC_KIT_SCRIPT_URL: z.url({protocol: /^https?$/}).optional(),
    /** The Apple Developer team that owns the MusicKit key. */
    MUSIC_TEAM_ID: z.string().optional(),
    /** The identifier of the MusicKit key. */
    MUSIC_KEY_ID: z.string().optional(),
    /** The content of the MusicKit key's `.p8` file. */
    MUSIC_PRIVATE_KEY: applePrivateKeySchema.optional(),
    /** The catalogue's country for a user without a linked account. */
    MUSIC_STOREFRONT: z
      .string()
      .toLowerCase()
      .regex(/^[a-z]{2}$/)
      .default('us'),
    /** The time limit of one Apple Music request. */
    MUSIC_TIMEOUT_MS: z.coerce.number().int().positive().default(8_000),
  })
  .superRefine((config, context) => {
    if (config.MUSIC_API_URL === undefined) return;
    for (const name of REQUIRED_VARIABLES) {
      if (config[name] !== undefined) continue;
      context.addIssue({
        code: 'custom',
        path: [name],
        message: 'Required when MUSIC_API_URL is set',
      });
    }
  });

type MusicConfig = z.infer<typeof musicConfigSchema>;

export type CompleteMusicConfig = Required<MusicConfig>;

export function isMusicConfigured(config: MusicConfig): boolean {
  return config.MUSIC_API_URL !== undefined;
}

export function assertMusicConfigured(
  config: MusicConfig,
): asserts config is CompleteMusicConfig {
  if (!isMusicConfigured(config))
    throw new HttpError(501, 'not_configured', 'MUSIC_API_URL is unset');
}
