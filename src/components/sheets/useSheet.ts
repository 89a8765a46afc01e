import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import type {SheetState} from './Sheet';

/** Returns the props to spread on a sheet, and the function that opens it. */
export function useSheet(): [SheetState, () => void] {
  const [isOpen, setIsOpen] = useState(false);

  const openSheet = useCallback(() => {
    Keyboard.dismiss();
    setIsOpen(true);
  }, []);

  return [{isOpen, onClose: () => setIsOpen(false)}, openSheet];
}
