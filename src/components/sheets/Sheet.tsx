import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import {Modal, Platform} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {SheetPanel, type SheetPanelProps} from './SheetPanel';

export interface SheetState {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetState, SheetPanelProps {
  /** Runs once the sheet has left the screen. iOS can present another sheet or a picker only then. */
  onHidden?: () => void;
}

/** A modal bottom sheet. Its children mount each time it opens. */
export function Sheet({
  isOpen,
  onHidden,
  ...panelProps
}: SheetProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const wasOpenRef = useRef(isOpen);
  const notifyHidden = useEffectEvent(() => onHidden?.());

  // Android's `Modal` does not call `onDismiss`.
  useEffect(() => {
    if (Platform.OS === 'android' && wasOpenRef.current && !isOpen)
      notifyHidden();
    wasOpenRef.current = isOpen;
  }, [isOpen]);

  return (
    <Modal
      aria-label={panelProps.title}
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={panelProps.onClose}
      onDismiss={onHidden}>
      <SheetPanel {...panelProps} />
    </Modal>
  );
}
