import type {Attachment} from '@stublight/domain/records/recordTypes';

/** Transfers one file at a time. A failure blocks no other file, and is thrown at the end. */
export async function runTransfers(
  attachments: Attachment[],
  signal: AbortSignal,
  transferFile: (attachment: Attachment) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const attachment of attachments) {
    if (signal.aborted) return;
    await transferFile(attachment).catch((error: unknown) =>
      errors.push(error),
    );
  }
  if (errors.length > 0) throw errors[0];
}
