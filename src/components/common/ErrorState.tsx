import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { PropsWithChildren } from 'react';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title,
  message = 'Check your connection and try again.',
  onRetry,
  isRetrying,
  children,
}: ErrorStateProps) {
  useAnnouncement(title);
  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry, isLoading: isRetrying }}
    >
      {children}
    </EmptyState>
  );
}
