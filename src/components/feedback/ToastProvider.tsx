import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {Snackbar} from 'react-native-paper';
import {UNDO_TIMEOUT_MS} from '@stublight/domain/limits';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {MIN_TOUCH_SIZE, RADII, SCREEN_GUTTER} from '../../theme/metrics';
import {TYPOGRAPHY} from '../../theme/typography';
import {AppText} from '../primitives/AppText';

interface Toast {
  message: string;
  action?: {label: string; onPress: () => void};
}

const ShowToastContext = createContext<(toast: Toast) => void>(() => {});

export function useShowToast(): (toast: Toast) => void {
  return useContext(ShowToastContext);
}

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const [toast, setToast] = useState<Toast & {id: number}>();
  const showToast = useCallback((nextToast: Toast) => {
    setToast(previous => ({...nextToast, id: (previous?.id ?? 0) + 1}));
    AccessibilityInfo.announceForAccessibility(
      `${nextToast.message} ${nextToast.action?.label ?? ''}`,
    );
  }, []);

  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          pointerEvents="box-none"
          style={StyleSheet.absoluteFill}>
          <Snackbar
            key={toast.id}
            visible
            duration={UNDO_TIMEOUT_MS}
            action={
              toast.action && {
                ...toast.action,
                labelStyle: TYPOGRAPHY.label,
                contentStyle: styles.action,
              }
            }
            onDismiss={() =>
              setToast(current => (current === toast ? undefined : current))
            }
            wrapperStyle={styles.wrapper}
            style={styles.toast}>
            <AppText variant="bodyStrong">{toast.message}</AppText>
          </Snackbar>
        </KeyboardStickyView>
      )}
    </ShowToastContext>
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
