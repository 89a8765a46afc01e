import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../limits';
import {createTextSchema} from '../text/storableText';

export const BIO_REFRESH_INTERVAL_HOURS = 24;

export const bioRequestSchema = z.object({
  artistName: createTextSchema(MAX_NAME_LENGTH).trim().min(1),
  /** Replaces the stored bio. */
  isRefresh: z.boolean(),
});

export const artistBioSchema = z.object({
  /** Null if the model does not know the artist. */
  text: z.string().nullable(),
  /** Epoch milliseconds. */
  generatedAt: z.number(),
});

export type BioRequest = z.infer<typeof bioRequestSchema>;
export type ArtistBio = z.infer<typeof artistBioSchema>;
