import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Check from 'lucide-react-native/icons/check';
import Gavel from 'lucide-react-native/icons/gavel';
import Moon from 'lucide-react-native/icons/moon';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Unlink from 'lucide-react-native/icons/unlink';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../config';
import type { AlertKind, ScheduledAlert } from '../../types';
import {
  AppPressable,
  AppText,
  Card,
  IconBadge,
  StatusPill,
  type IconComponent,
} from '../common';

const KIND_BADGES: Record<AlertKind, { icon: IconComponent; tone: Tone }> = {
  countdown: { icon: Timer, tone: 'accent' },
  target: { icon: Target, tone: 'success' },
  outbid: { icon: Gavel, tone: 'danger' },
  reconnect: { icon: Unlink, tone: 'warning' },
  test: { icon: BellRing, tone: 'muted' },
};

interface AlertHistoryRowProps {
  alert: ScheduledAlert;
  timeText: string;
  onOpenItem: (itemId: string) => void;
}

function renderOutcome({ status, isSilent }: ScheduledAlert) {
  if (status === 'failed') {
    return (
      <StatusPill tone="danger" icon={CircleAlert} label="Not delivered" />
    );
  }
  if (status === 'dropped') {
    return (
      <StatusPill tone="warning" icon={Moon} label="Skipped in quiet hours" />
    );
  }
  if (isSilent) {
    return <StatusPill tone="muted" icon={VolumeOff} label="Sent silently" />;
  }
  return <StatusPill tone="muted" icon={Check} label="Sent" />;
}

export function AlertHistoryRow({
  alert,
  timeText,
  onOpenItem,
}: AlertHistoryRowProps) {
  const { watchItemId } = alert;
  const card = (
    <Card isPadded accessible={watchItemId === null} style={styles.card}>
      <IconBadge {...KIND_BADGES[alert.kind]} />
      <View style={styles.content}>
        <AppText variant="rowTitle">{alert.title}</AppText>
        <AppText variant="footnote" tone="muted">
          {alert.body}
        </AppText>
        <View style={styles.footer}>
          {renderOutcome(alert)}
          <AppText variant="caption" tone="muted">
            {timeText}
          </AppText>
        </View>
      </View>
    </Card>
  );

  if (watchItemId === null) {
    return card;
  }
  return (
    <AppPressable onPress={() => onOpenItem(watchItemId)}>{card}</AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: 6,
  },
});
