import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useAlertPermissions } from '../data';

/** Explains the system's permission request once a launch, until the user has answered that request. */
export function usePermissionPrompt(hasSynced: boolean) {
  const { permissions, requestPermissions } = useAlertPermissions();
  const isFocused = useIsFocused();
  const [isDismissed, setIsDismissed] = useState(false);
  const isUndetermined = permissions?.notifications === 'undetermined';

  function acceptPrompt() {
    setIsDismissed(true);
    requestPermissions();
  }

  return {
    isVisible: hasSynced && isUndetermined && isFocused && !isDismissed,
    needsExactAlarms: permissions?.canScheduleExactAlarms === false,
    acceptPrompt,
    dismissPrompt: () => setIsDismissed(true),
  };
}
