import type {PickedFile} from '../../platform/PickedFile';
import type {AppThunk} from '../../store/storeTypes';
import {addAttachment} from './addAttachment';

export function attachTickets(
  concertId: string,
  files: PickedFile[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    for (const file of files)
      await dispatch(addAttachment(concertId, file, 'ticket'));
  };
}
