import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Watchlist: undefined;
  Alerts: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignUp: { email: string } | undefined;
  SignIn: { email: string } | undefined;
  ForgotPassword: { email: string };
  ResetCode: { email: string };
  NewPassword: { email: string; code: string };
  AccountLoading: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ItemDetail: { itemId: string };
  RecentlyEnded: undefined;
  AlertHistory: undefined;
  ConnectMarketplace: undefined;
  Account: undefined;
  Feedback: undefined;
  Privacy: undefined;
};

export type RootStackScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

export type TabScreenProps<RouteName extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, RouteName>,
    RootStackScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
