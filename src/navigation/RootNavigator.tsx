import { NavigationContainer } from '@react-navigation/native';
import { useToast } from '../contexts';
import { useSessionStatus, useUserNotices } from '../hooks/data';
import { LaunchScreen } from '../screens';
import { navigationTheme } from './navigationTheme';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { useSignOutToast } from './useSignOutToast';

export function RootNavigator() {
  const sessionStatus = useSessionStatus();
  const { showToast } = useToast();
  useUserNotices(message => showToast({ message }));
  useSignOutToast();

  if (sessionStatus === 'loading') {
    return <LaunchScreen />;
  }
  // The key discards the navigation state when a session starts or ends.
  return (
    <NavigationContainer key={sessionStatus} theme={navigationTheme}>
      {sessionStatus === 'signedIn' ? (
        <SignedInNavigator />
      ) : (
        <SignedOutNavigator />
      )}
    </NavigationContainer>
  );
}
