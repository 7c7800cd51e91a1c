import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCurrentToast, useToast } from '../../contexts';
import { Toast } from './Toast';

/** The focused screen draws the toast, so that it stays above that screen's tabs, footer or keyboard. */
export function ScreenToast() {
  const toast = useCurrentToast();
  const { hideToast, hideActionToast } = useToast();
  const isFocused = useIsFocused();

  // An action such as Undo refers to this screen, so its toast ends with the screen's focus.
  useEffect(
    () => (isFocused ? hideActionToast : undefined),
    [hideActionToast, isFocused],
  );

  return toast && isFocused ? <Toast {...toast} onDismiss={hideToast} /> : null;
}
