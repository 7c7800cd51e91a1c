import History from 'lucide-react-native/icons/history';
import {
  AlertStatusBanner,
  DefaultOffsetsSection,
  GeneralPrefsSection,
  GroupingSection,
  LockScreenSection,
  PermissionBanner,
  QuietHoursSection,
} from '../components/alerts';
import {
  IconButton,
  ListPlaceholder,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '../components/common';
import { useServices } from '../contexts';
import { useNextAlertTime, useTestAlert } from '../hooks/alerts';
import {
  useAlertPermissions,
  useAlertPrefs,
  useConnectionStatus,
} from '../hooks/data';
import type { TabScreenProps } from '../types';

export function AlertsScreen({ navigation }: TabScreenProps<'Alerts'>) {
  const { editPrefs } = useServices().editQueue;
  const prefsQuery = useAlertPrefs();
  const prefs = prefsQuery.data;
  const connection = useConnectionStatus();
  const nextAlertTime = useNextAlertTime();
  const { isSending, sendTestAlert } = useTestAlert();
  const {
    permissions,
    requestPermissions,
    openNotificationSettings,
    openExactAlarmSettings,
  } = useAlertPermissions();

  const header = (
    <ScreenHeader
      title="Alerts"
      actions={
        <IconButton
          icon={History}
          label="Alert history"
          onPress={() => navigation.navigate('AlertHistory')}
        />
      }
    />
  );

  if (!prefs) {
    return (
      <Screen header={header}>
        <ListPlaceholder
          query={prefsQuery}
          subject="your alert settings"
          skeletonImageSize={32}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <OfflineBanner {...connection} />
      {permissions && (
        <AlertStatusBanner
          permissions={permissions}
          areAlertsEnabled={prefs.enabled}
          nextAlertTime={nextAlertTime}
          isSendingTest={isSending}
          onSendTest={sendTestAlert}
          onRequestPermission={requestPermissions}
        />
      )}
      <PermissionBanner
        permissions={permissions}
        onOpenNotificationSettings={openNotificationSettings}
        onOpenExactAlarmSettings={openExactAlarmSettings}
      />
      <GeneralPrefsSection prefs={prefs} onChange={editPrefs} />
      <DefaultOffsetsSection prefs={prefs} onChange={editPrefs} />
      <QuietHoursSection prefs={prefs} onChange={editPrefs} />
      <LockScreenSection prefs={prefs} onChange={editPrefs} />
      <GroupingSection prefs={prefs} onChange={editPrefs} />
    </Screen>
  );
}
