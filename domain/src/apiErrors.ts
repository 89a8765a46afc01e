import {z} from 'zod';

export const apiErrorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A more specific `code`, for a case that released apps must keep handling as `code`. */
  subcode: z.string().optional(),
});

export type ApiErrorBody = z.infer<typeof apiErrorBodySchema>;
