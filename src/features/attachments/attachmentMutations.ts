import type {Database} from '@nozbe/watermelondb';
import type {Attachment, Concert} from '@stublight/domain/records/recordTypes';
import {
  planDeletion,
  planUserEdit,
} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';

/** `deleteOrphanedFiles` removes the files afterwards. */
export function deleteAttachment(
  database: Database,
  concert: Pick<Concert, 'id' | 'coverAttachmentId'>,
  attachmentId: string,
  nowMs: number,
): Promise<void> {
  const changes = [planDeletion('attachments', attachmentId, nowMs)];
  if (concert.coverAttachmentId === attachmentId)
    changes.push(
      planUserEdit('concerts', concert.id, {coverAttachmentId: null}),
    );
  return writeChanges(database, nowMs, () => changes);
}

export function setAttachmentKind(
  database: Database,
  attachmentId: string,
  kind: Attachment['kind'],
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () => [
    planUserEdit('attachments', attachmentId, {kind}),
  ]);
}
