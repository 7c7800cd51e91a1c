import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { AlertPermissions } from '../../services';
import { Banner } from '../common';

interface PermissionBannerProps {
  permissions: AlertPermissions | undefined;
  onOpenNotificationSettings: () => void;
  onOpenExactAlarmSettings: () => void;
}

/** Names the denied permission: notifications or, with those granted, Android's exact alarms. */
export function PermissionBanner({
  permissions,
  onOpenNotificationSettings,
  onOpenExactAlarmSettings,
}: PermissionBannerProps) {
  if (permissions?.notifications === 'denied') {
    return (
      <Banner
        tone="danger"
        icon={BellOff}
        title="Notifications are blocked"
        message="Alerts can’t reach you until you allow them"
        action={{
          label: 'Open system settings',
          onPress: onOpenNotificationSettings,
        }}
        actionPosition="below"
      />
    );
  }
  if (
    permissions?.notifications === 'granted' &&
    !permissions.canScheduleExactAlarms
  ) {
    return (
      <Banner
        tone="warning"
        icon={AlarmClock}
        title="Alerts may arrive late"
        message="They need “Alarms & reminders”"
        action={{ label: 'Allow', onPress: onOpenExactAlarmSettings }}
      />
    );
  }
  return null;
}
