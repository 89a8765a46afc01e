import {useSyncExternalStore} from 'react';
import {getCurrentMinute, subscribeToMinutes} from '../minuteClock';

/** Returns what `deriveValue` makes of the current minute, and re-renders only when that changes. */
export function useClockValue<Value extends boolean | number | string>(
  deriveValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToMinutes, () =>
    deriveValue(getCurrentMinute()),
  );
}
