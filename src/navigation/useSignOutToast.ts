import { useEffect } from 'react';
import { useServices, useToast } from '../contexts';

/** Explains the return to Welcome, since the server can end a session at any time. */
export function useSignOutToast(): void {
  const { statusStore } = useServices().sessionState;
  const { showToast, hideToast } = useToast();

  // A store listener runs synchronously, so a toast from the action that ended the session replaces this one.
  useEffect(() => {
    return statusStore.subscribe(({ status }, { status: previousStatus }) => {
      if (previousStatus === 'signedIn' && status === 'signedOut') {
        showToast({ message: 'You’ve been signed out' });
      } else if (previousStatus === 'signedOut' && status === 'signedIn') {
        hideToast();
      }
    });
  }, [statusStore, showToast, hideToast]);
}
