import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconComponent } from '../components/common';
import { colors, spacing, textStyles } from '../config';
import { AlertsScreen, SettingsScreen, WatchlistScreen } from '../screens';
import type { TabParamList } from '../types';
import { useExternalNavigation } from './useExternalNavigation';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabParamList>();

function createIconOptions(Icon: IconComponent): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Icon size={24} color={color} /> };
}

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  useExternalNavigation();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [
          styles.tabBar,
          { height: TAB_BAR_HEIGHT + insets.bottom },
        ],
      }}
    >
      <Tab.Screen
        name="Watchlist"
        component={WatchlistScreen}
        options={createIconOptions(Timer)}
      />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={createIconOptions(Bell)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createIconOptions(Settings)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: spacing.xs },
  // The font file has its own weight, which the navigation theme's must not override.
  label: { ...textStyles.pill, fontWeight: undefined },
});
