import type { LinkingState } from '../../services';
import { Button, TextButton } from '../common';

interface LinkActionsProps {
  status: LinkingState['status'];
  isReconnecting: boolean;
  onConnect: () => void;
  onRetrySync: () => void;
  onSkipSync: () => void;
}

export function LinkActions({
  status,
  isReconnecting,
  onConnect,
  onRetrySync,
  onSkipSync,
}: LinkActionsProps) {
  switch (status) {
    case 'idle':
    case 'authorizing':
      return (
        <Button
          label={isReconnecting ? 'Reconnect' : 'Connect'}
          isLoading={status === 'authorizing'}
          onPress={onConnect}
        />
      );
    case 'syncFailed':
      return (
        <>
          <Button label="Try again" onPress={onRetrySync} />
          <TextButton label="Continue anyway" onPress={onSkipSync} />
        </>
      );
    default:
      return <Button label="Try again" onPress={onConnect} />;
  }
}
