// PLACEHOLDER
import type {AppThunk} from '../../store/storeTypes';

/** Called after an upcoming concert is saved; asks for permission the first time. */
export function requestReminderPermission(): AppThunk<Promise<void>> {
  return async () => {};
}
