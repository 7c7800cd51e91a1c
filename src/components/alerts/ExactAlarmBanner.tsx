import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { AlertPermissions } from '../../services';
import { Banner } from '../common';

interface ExactAlarmBannerProps {
  permissions: AlertPermissions | undefined;
  onOpenSettings: () => void;
}

/** Shown once the permissions were requested and Android's exact alarms remain denied. */
export function ExactAlarmBanner({
  permissions,
  onOpenSettings,
}: ExactAlarmBannerProps) {
  if (
    !permissions ||
    permissions.canScheduleExactAlarms ||
    permissions.notifications === 'undetermined'
  ) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={AlarmClock}
      title="Alerts may arrive late"
      message="They need “Alarms & reminders”"
      action={{ label: 'Allow', onPress: onOpenSettings }}
    />
  );
}
