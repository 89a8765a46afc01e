// PLACEHOLDER
import type {PickedFile} from '../../platform/PickedFile';
import type {AppThunk} from '../../store/storeTypes';
import type {Attachment} from '@stublight/domain/records/recordTypes';

/** Rejects with an error whose `code` is worded in the `attachments` namespace. */
export function addAttachment(
  _concertId: string,
  _file: PickedFile,
  _kind: Attachment['kind'],
): AppThunk<Promise<void>> {
  return async () => {};
}
