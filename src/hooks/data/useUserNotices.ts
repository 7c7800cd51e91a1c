import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts';

/** Calls `onNotice` once for each notice, as soon as the app is in the foreground. */
export function useUserNotices(onNotice: (message: string) => void): void {
  const { foregroundStore, notices } = useServices();
  const isForeground = useStore(foregroundStore, state => state.isForeground);
  const messages = useStore(notices.store, state => state.messages);

  useEffect(() => {
    if (isForeground && messages.length > 0) {
      notices.drainNotices().forEach(message => onNotice(message));
    }
  }, [isForeground, messages, notices, onNotice]);
}
