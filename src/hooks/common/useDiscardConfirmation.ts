import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Confirmation } from '../../types';

/** Asks before the back button, the back gesture or Android's back key closes a screen with unsaved input. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): Confirmation {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function handleConfirm() {
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
    setBlockedAction(null);
  }

  return {
    isVisible: blockedAction !== null,
    onConfirm: handleConfirm,
    onCancel: () => setBlockedAction(null),
  };
}
