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
}

/** Shown while alerts can arrive. `AlertWarningBanner` covers the other states. */
export function AlertStatusBanner({
  permissions,
  areAlertsEnabled,
  nextAlertTime,
  isSendingTest,
  onSendTest,
}: AlertStatusBannerProps) {
  const { formatTimeInSentence } = useDateFormats();

  if (permissions.notifications !== 'granted' || !areAlertsEnabled) {
    return null;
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
