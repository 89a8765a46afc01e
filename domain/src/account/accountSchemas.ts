import {z} from 'zod';

export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string().nullable(),
  createdAt: z.int(),
  premium: z.boolean(),
  musicLinked: z.boolean(),
});

export type Account = z.infer<typeof accountSchema>;
