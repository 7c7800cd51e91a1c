import { NavigationContainer } from '@react-navigation/native';
import { useSessionStatus } from '../hooks/data';
import { LaunchScreen } from '../screens';
import { navigationTheme } from './navigationTheme';
import { NoticePresenter } from './NoticePresenter';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { useSignOutToast } from './useSignOutToast';

export function RootNavigator() {
  const sessionStatus = useSessionStatus();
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
      <NoticePresenter />
    </NavigationContainer>
  );
}
