import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAccount } from '../hooks/data';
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

/** The order matters: when every open route is removed, the stack opens the first one that remains. */
export function SignedInNavigator() {
  const { data: account } = useAccount();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!account && (
        <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />
      )}
      {account?.marketplaceLink && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
          <Stack.Screen name="RecentlyEnded" component={RecentlyEndedScreen} />
          <Stack.Screen name="AlertHistory" component={AlertHistoryScreen} />
        </>
      )}
      <Stack.Screen
        name="ConnectMarketplace"
        component={ConnectMarketplaceScreen}
      />
      {/* The key closes these routes on an unlink, which removes the route that they go back to. */}
      <Stack.Group
        navigationKey={account?.marketplaceLink ? 'linked' : 'unlinked'}
      >
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
