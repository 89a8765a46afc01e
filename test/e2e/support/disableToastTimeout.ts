import {UNDO_TIMEOUT_MS} from '@stublight/domain/limits';

/** Keeps later toasts open, so that a test can wait for other changes before it presses Undo. */
export function disableToastTimeout(page) {
  return page.evaluate(toastTimeoutMs => {
    const {setTimeout} = window;
    window.setTimeout = (callback, delayMs, ...parameters) =>
      delayMs === toastTimeoutMs
        ? 0
        : setTimeout(callback, delayMs, ...parameters);
  }, UNDO_TIMEOUT_MS);
}
