import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useDateFormats } from '../../hooks/watchlist';
import type { AlertPermissions } from '../../services';
import { Banner } from '../common';

interface AlertStatusBannerProps {
  notificationPermission: AlertPermissions['notifications'];
  areAlertsEnabled: boolean;
  /** Null when no alert is scheduled, undefined while that is unknown. */
  nextAlertTime: string | null | undefined;
  isSendingTest: boolean;
  onSendTest: () => void;
  onRequestPermission: () => void;
  onOpenSettings: () => void;
}

/** Says whether alerts will arrive and, if not, what to do about it. */
export function AlertStatusBanner({
  notificationPermission,
  areAlertsEnabled,
  nextAlertTime,
  isSendingTest,
  onSendTest,
  onRequestPermission,
  onOpenSettings,
}: AlertStatusBannerProps) {
  const { formatTimeInSentence } = useDateFormats();

  if (notificationPermission === 'denied') {
    return (
      <Banner
        tone="danger"
        icon={BellOff}
        title="Notifications are blocked"
        message="Alerts can’t reach you until you allow them"
        action={{ label: 'Open system settings', onPress: onOpenSettings }}
        actionPosition="below"
      />
    );
  }
  if (notificationPermission === 'undetermined') {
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
      tone="success"
      icon={CircleCheck}
      title="Alerts are ready"
      message={nextAlertTime === undefined ? undefined : schedule}
      action={{
        label: 'Send a test',
        isLoading: isSendingTest,
        onPress: onSendTest,
      }}
    />
  );
}
