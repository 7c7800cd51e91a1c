import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useServices } from '../../contexts';
import { useAlertPermissions, useAlertPrefs } from '../../hooks/data';
import { Banner } from '../common';

/** Names the first reason why alerts cannot arrive on time, with the action that removes it. */
export function AlertWarningBanner() {
  const { editPrefs } = useServices().editQueue;
  const prefs = useAlertPrefs().data;
  const {
    permissions,
    requestPermissions,
    openNotificationSettings,
    openExactAlarmSettings,
  } = useAlertPermissions();

  if (!permissions) {
    return null;
  }
  if (permissions.notifications === 'denied') {
    return (
      <Banner
        tone="danger"
        icon={BellOff}
        title="Notifications are blocked"
        message="Alerts can’t reach you until you allow them"
        action={{
          label: 'Open system settings',
          onPress: openNotificationSettings,
        }}
        actionPosition="below"
      />
    );
  }
  if (permissions.notifications === 'undetermined') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title="Notifications are off"
        message="Alerts need your permission"
        action={{ label: 'Turn on', onPress: requestPermissions }}
      />
    );
  }
  if (prefs?.enabled === false) {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title="Alerts are off"
        message="No item will alert you"
        action={{
          label: 'Turn on',
          onPress: () => editPrefs({ enabled: true }),
        }}
      />
    );
  }
  if (!permissions.canScheduleExactAlarms) {
    return (
      <Banner
        tone="warning"
        icon={AlarmClock}
        title="Alerts may arrive late"
        message="Turn on “Alarms & reminders”"
        action={{ label: 'Allow', onPress: openExactAlarmSettings }}
      />
    );
  }
  return null;
}
