export { navigationTheme } from './navigationTheme';
export { NoticePresenter } from './NoticePresenter';
export { RootNavigator } from './RootNavigator';
export { SignedInNavigator } from './SignedInNavigator';
export { SignedOutNavigator } from './SignedOutNavigator';
export { TabNavigator } from './TabNavigator';
export { useExternalNavigation } from './useExternalNavigation';
export { useSignOutToast } from './useSignOutToast';
