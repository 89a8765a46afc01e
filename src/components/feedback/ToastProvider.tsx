import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {ToastBar, type Toast} from './ToastBar';

const ShowToastContext = createContext<(toast: Toast) => void>(() => {});

export function useShowToast(): (toast: Toast) => void {
  return useContext(ShowToastContext);
}

export function ToastProvider({children}: PropsWithChildren): ReactElement {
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
        <ToastBar
          key={toast.id}
          toast={toast}
          onDismiss={() =>
            setToast(current => (current === toast ? undefined : current))
          }
        />
      )}
    </ShowToastContext>
  );
}
