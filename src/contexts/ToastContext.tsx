import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const TOAST_DURATION_MS = 4000;

export interface ToastContent {
  message: string;
  /** A second line that says what to do next. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

interface ToastControls {
  /** Replaces the toast that is showing, if any. */
  showToast: (toast: ToastContent) => void;
  hideToast: () => void;
  /** Hides the toast only if it has an action. */
  hideActionToast: () => void;
}

// Two contexts, so that showing a toast does not re-render the callers of useToast.
const ToastControlsContext = createContext<ToastControls | null>(null);
const CurrentToastContext = createContext<ToastContent | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const controls = useMemo(
    () => ({
      showToast: setToast,
      hideToast: () => setToast(null),
      hideActionToast: () =>
        setToast(current => (current?.action ? null : current)),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(
      [toast.message, toast.detail].filter(Boolean).join('\n'),
    );
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  const controls = useContext(ToastControlsContext);
  if (!controls) {
    throw new Error('useToast must be called inside a ToastProvider.');
  }
  return controls;
}

export function useCurrentToast(): ToastContent | null {
  return useContext(CurrentToastContext);
}
