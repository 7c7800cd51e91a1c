import type { LinkingState } from '../../services';
import { Button, TextButton } from '../common';

interface LinkActionsProps {
  status: LinkingState['status'];
  onConnect: () => void;
  onRetrySync: () => void;
  onSkipSync: () => void;
}

export function LinkActions({
  status,
  onConnect,
  onRetrySync,
  onSkipSync,
}: LinkActionsProps) {
  switch (status) {
    case 'idle':
    case 'authorizing':
      return (
        <Button
          label="Connect"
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
