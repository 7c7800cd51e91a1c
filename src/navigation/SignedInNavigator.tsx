import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAccount, useLinkingState } from '../hooks/data';
import {
  AccountLoadingScreen,
  AccountScreen,
  AlertHistoryScreen,
  ConnectMarketplaceScreen,
  FeedbackScreen,
  ItemDetailScreen,
  PrivacyScreen,
  RecentlyEndedScreen,
} from '../screens';
import type { RootStackParamList } from '../types';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * The account decides which routes exist, and a screen closes when its route is removed.
 * If that empties the stack, the first route that remains opens, so their order matters.
 */
export function SignedInNavigator() {
  const { data: account } = useAccount();
  const link = account?.marketplaceLink;
  const isLinking = useLinkingState().status !== 'idle';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!account && (
        <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />
      )}
      {link && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
          <Stack.Screen name="RecentlyEnded" component={RecentlyEndedScreen} />
          <Stack.Screen name="AlertHistory" component={AlertHistoryScreen} />
        </>
      )}
      {(link?.status !== 'active' || isLinking) && (
        <Stack.Screen
          name="ConnectMarketplace"
          component={ConnectMarketplaceScreen}
        />
      )}
      {/* The key closes these routes on an unlink, which removes the route that they go back to. */}
      <Stack.Group navigationKey={link ? 'linked' : 'unlinked'}>
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
