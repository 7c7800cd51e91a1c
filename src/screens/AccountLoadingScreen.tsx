import { ErrorState, Screen, TextButton } from '../components/common';
import { useServices } from '../contexts';
import { useAccount } from '../hooks/data';
import { LaunchScreen } from './LaunchScreen';

export function AccountLoadingScreen() {
  const { session } = useServices();
  const { isError, refetch } = useAccount();

  if (!isError) {
    return <LaunchScreen />;
  }
  return (
    <Screen>
      <ErrorState title="Couldn’t load your account" onRetry={refetch}>
        <TextButton label="Sign out" onPress={session.signOut} />
      </ErrorState>
    </Screen>
  );
}
