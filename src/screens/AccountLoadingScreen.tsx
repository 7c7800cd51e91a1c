import { ErrorState, Screen, TextButton } from '../components/common';
import { useServices } from '../contexts';
import { useAsyncAction } from '../hooks/common';
import { useAccount } from '../hooks/data';
import { LaunchScreen } from './LaunchScreen';

export function AccountLoadingScreen() {
  const { session } = useServices();
  const { isError, refetch } = useAccount();
  const retry = useAsyncAction(refetch);

  if (!isError) {
    return <LaunchScreen />;
  }
  return (
    <Screen>
      <ErrorState
        title="Couldn’t load your account"
        onRetry={retry.runAction}
        isRetrying={retry.isPending}
      >
        <TextButton label="Sign out" onPress={session.signOut} />
      </ErrorState>
    </Screen>
  );
}
