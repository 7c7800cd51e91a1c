import History from 'lucide-react-native/icons/history';
import {
  AlertPrefsSkeleton,
  AlertStatusBanner,
  AlertWarningBanner,
  DefaultOffsetsSection,
  GeneralPrefsSection,
  GroupingSection,
  LockScreenSection,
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
  const { permissions } = useAlertPermissions();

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
          skeleton={<AlertPrefsSkeleton />}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <OfflineBanner {...connection} />
      <AlertWarningBanner />
      {permissions && (
        <AlertStatusBanner
          permissions={permissions}
          areAlertsEnabled={prefs.enabled}
          nextAlertTime={nextAlertTime}
          isSendingTest={isSending}
          onSendTest={sendTestAlert}
        />
      )}
      <GeneralPrefsSection prefs={prefs} onChange={editPrefs} />
      <DefaultOffsetsSection prefs={prefs} onChange={editPrefs} />
      <QuietHoursSection prefs={prefs} onChange={editPrefs} />
      <LockScreenSection prefs={prefs} onChange={editPrefs} />
      <GroupingSection prefs={prefs} onChange={editPrefs} />
    </Screen>
  );
}
