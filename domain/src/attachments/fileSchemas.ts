import {z} from 'zod';
import {idSchema} from '../records/recordSchemas';

/** The longer side of a thumbnail, which is always a JPEG. */
export const THUMBNAIL_PIXELS = 512;

export const fileParamsSchema = z.object({key: idSchema});

export const fileQuerySchema = z.object({
  variant: z.enum(['original', 'thumbnail']).default('original'),
});

export type FileVariant = z.infer<typeof fileQuerySchema>['variant'];
