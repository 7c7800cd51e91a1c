import { useEffect, useRef } from 'react';
import { useToast } from '../contexts';
import { useSessionStatus } from '../hooks/data';

/** Explains the return to Welcome, since the server can end a session at any time. */
export function useSignOutToast(): void {
  const { showToast } = useToast();
  const status = useSessionStatus();
  const previousStatusRef = useRef(status);

  useEffect(() => {
    if (previousStatusRef.current === 'signedIn' && status === 'signedOut') {
      showToast({ message: 'You’ve been signed out' });
    }
    previousStatusRef.current = status;
  }, [status, showToast]);
}
