import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {usePlatform} from '../../platform/PlatformContext';

/** Keeps the screen awake and bright for a barcode scanner, while enabled and in focus. */
export function useScanMode(isEnabled: boolean): void {
  const {display} = usePlatform();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isEnabled || !isFocused) return;
    display.setScanModeEnabled(true);
    return () => display.setScanModeEnabled(false);
  }, [display, isEnabled, isFocused]);
}
