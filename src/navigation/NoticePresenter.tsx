import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useCurrentToast, useServices, useToast } from '../contexts';

/**
 * Shows the waiting notices as toasts, one at a time, while the app is in the foreground.
 * It is a component, so that a toast does not render the navigator again.
 */
export function NoticePresenter() {
  const { foregroundStore, notices } = useServices();
  const { showToast } = useToast();
  const currentToast = useCurrentToast();
  const isForeground = useStore(foregroundStore, state => state.isForeground);
  const hasNotices = useStore(
    notices.store,
    state => state.messages.length > 0,
  );

  useEffect(() => {
    if (!isForeground || !hasNotices || currentToast) {
      return;
    }
    const notice = notices.dequeueNotice();
    if (notice) {
      const [message = '', detail] = notice.split('\n');
      showToast({ message, detail });
    }
  }, [currentToast, hasNotices, isForeground, notices, showToast]);

  return null;
}
