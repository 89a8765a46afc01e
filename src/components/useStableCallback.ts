import {useCallback, useLayoutEffect, useRef} from 'react';

/**
 * Returns a function that keeps its identity and calls the latest `callback`,
 * so that a memoized row can take it as a prop. Call it only from an event.
 */
export function useStableCallback<Value>(
  callback: (value: Value) => void,
): (value: Value) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback(value => callbackRef.current(value), []);
}
