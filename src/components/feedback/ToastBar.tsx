import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {Snackbar} from 'react-native-paper';
import {UNDO_TIMEOUT_MS} from '@stublight/domain/limits';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {MIN_TOUCH_SIZE, RADII, SCREEN_GUTTER} from '../../theme/metrics';
import {TYPOGRAPHY} from '../../theme/typography';
import {AppText} from '../primitives/AppText';

export interface Toast {
  message: string;
  action?: {label: string; onPress: () => void};
}

interface ToastBarProps {
  toast: Toast;
  onDismiss: () => void;
}

export function ToastBar({toast, onDismiss}: ToastBarProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}>
      <Snackbar
        visible
        duration={UNDO_TIMEOUT_MS}
        action={
          toast.action && {
            ...toast.action,
            labelStyle: TYPOGRAPHY.label,
            contentStyle: styles.action,
          }
        }
        onDismiss={onDismiss}
        wrapperStyle={styles.wrapper}
        style={styles.toast}>
        <AppText variant="bodyStrong">{toast.message}</AppText>
      </Snackbar>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Clears the tab bar and the action bar.
  wrapper: {bottom: 76},
  action: {minHeight: MIN_TOUCH_SIZE},
  toast: {
    minHeight: 52,
    marginHorizontal: SCREEN_GUTTER,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
