import { useIsFocused } from '@react-navigation/native';
import { useCurrentToast, useToast } from '../../contexts';
import { Toast } from './Toast';

/** The focused screen draws the toast, so that it stays above that screen's tabs, footer or keyboard. */
export function ScreenToast() {
  const toast = useCurrentToast();
  const { hideToast } = useToast();
  const isFocused = useIsFocused();
  return toast && isFocused ? <Toast {...toast} onDismiss={hideToast} /> : null;
}
