import {useRef} from 'react';

interface DeferredSheetAction {
  /** Closes the sheet, and runs `action` once it is hidden. */
  closeThenRun: (action: () => void) => void;
  /** Pass it to the sheet. */
  onHidden: () => void;
}

export function useDeferredSheetAction(
  onClose: () => void,
): DeferredSheetAction {
  const actionRef = useRef<() => void>(null);
  return {
    closeThenRun(action): void {
      actionRef.current = action;
      onClose();
    },
    onHidden(): void {
      const action = actionRef.current;
      actionRef.current = null;
      action?.();
    },
  };
}
