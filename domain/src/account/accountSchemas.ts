import {z} from 'zod';

export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string().nullable(),
  createdAt: z.int(),
  premium: z.boolean(),
  musicLinked: z.boolean(),
});

export const accountDeletionSchema = z.object({
  /** True if the user must remove the app from their Apple Account themselves. */
  hasUnrevokedAppleToken: z.boolean(),
});

export const deviceSchema = z.object({
  sessionId: z.uuid(),
  name: z.string(),
  signedInAt: z.int(),
  /** Accurate to an hour. */
  lastUsedAt: z.int(),
  isCurrent: z.boolean(),
});

export type Account = z.infer<typeof accountSchema>;
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;
export type Device = z.infer<typeof deviceSchema>;

export const storageUsageSchema = z.object({
  fileByteCount: z.number(),
  maxFileByteCount: z.number(),
  recordCount: z.number(),
  maxRecordCount: z.number(),
});

export type StorageUsage = z.infer<typeof storageUsageSchema>;
