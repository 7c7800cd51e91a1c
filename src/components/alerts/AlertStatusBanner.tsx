import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useDateFormats } from '../../hooks/common';
import type { AlertPermissions } from '../../services';
import { Banner } from '../common';

interface AlertStatusBannerProps {
  permissions: AlertPermissions;
  areAlertsEnabled: boolean;
  /** Null when no alert is scheduled, undefined while that is unknown. */
  nextAlertTime: string | null | undefined;
  isSendingTest: boolean;
  onSendTest: () => void;
  onRequestPermission: () => void;
}

/** Says whether alerts will arrive. `PermissionBanner` covers the denied permissions. */
export function AlertStatusBanner({
  permissions,
  areAlertsEnabled,
  nextAlertTime,
  isSendingTest,
  onSendTest,
  onRequestPermission,
}: AlertStatusBannerProps) {
  const { formatTimeInSentence } = useDateFormats();

  if (permissions.notifications === 'denied') {
    return null;
  }
  if (permissions.notifications === 'undetermined') {
    return (
      <Banner
        tone="accent"
        icon={BellRing}
        title="Notifications are off"
        message="Alerts need your permission"
        action={{ label: 'Turn on', onPress: onRequestPermission }}
      />
    );
  }
  if (!areAlertsEnabled) {
    return (
      <Banner
        tone="muted"
        icon={BellOff}
        title="Alerts are off"
        message="Nothing is sent until you allow them again"
      />
    );
  }

  const schedule = nextAlertTime
    ? `Next alert: ${formatTimeInSentence(Date.parse(nextAlertTime))}`
    : 'None scheduled right now';
  return (
    <Banner
      tone={permissions.canScheduleExactAlarms ? 'success' : 'accent'}
      icon={CircleCheck}
      title={
        permissions.canScheduleExactAlarms
          ? 'Alerts are ready'
          : 'Alerts are on'
      }
      message={nextAlertTime === undefined ? undefined : schedule}
      action={{
        label: 'Send a test',
        isLoading: isSendingTest,
        onPress: onSendTest,
      }}
    />
  );
}
