import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useBackgroundTask} from '../../sync/useBackgroundTask';
import {clearDeviceData} from './clearDeviceData';

/** Clears the device after a session has ended and the diary's screens have unmounted. */
export function useDeviceCleanup(): void {
  const dispatch = useAppDispatch();
  useBackgroundTask(() => dispatch(clearDeviceData()), {
    isEnabled: useAppSelector(state => state.session.isCleanupPending),
  });
}
