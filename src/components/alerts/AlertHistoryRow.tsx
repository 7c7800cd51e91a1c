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
import { colors, radii, spacing, type Tone } from '../../config';
import type { AlertKind, ScheduledAlert, WatchItem } from '../../types';
import {
  AppPressable,
  AppText,
  Card,
  IconBadge,
  StatusPill,
  type IconComponent,
} from '../common';
import { ListingImage, ListingName } from '../watchlist';

export const ALERT_THUMBNAIL_SIZE = { width: 44, height: 60 };

const KIND_BADGES: Record<AlertKind, { icon: IconComponent; tone: Tone }> = {
  countdown: { icon: Timer, tone: 'accent' },
  target: { icon: Target, tone: 'success' },
  outbid: { icon: Gavel, tone: 'danger' },
  reconnect: { icon: Unlink, tone: 'warning' },
  test: { icon: BellRing, tone: 'muted' },
};

interface AlertHistoryRowProps {
  alert: ScheduledAlert;
  /** Undefined for an account alert, and for an item that is no longer cached. */
  item: WatchItem | undefined;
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
  item,
  timeText,
  onOpenItem,
}: AlertHistoryRowProps) {
  const { watchItemId } = alert;
  const badge = KIND_BADGES[alert.kind];
  const card = (
    <Card accessible={watchItemId === null} style={styles.card}>
      {item ? (
        <View>
          <ListingImage
            urls={[item.imageUrl]}
            variant="thumbnail"
            style={styles.thumbnail}
          />
          <View style={styles.cornerBadge}>
            <IconBadge {...badge} size={26} shape="circle" />
          </View>
        </View>
      ) : (
        <IconBadge {...badge} size={ALERT_THUMBNAIL_SIZE.width} />
      )}
      <View style={styles.content}>
        {item ? (
          <>
            <ListingName item={item} />
            <AppText variant="footnote" tone={badge.tone}>
              {alert.title}
            </AppText>
          </>
        ) : (
          <>
            <AppText variant="rowTitle">{alert.title}</AppText>
            <AppText variant="footnote" tone="muted">
              {alert.body}
            </AppText>
          </>
        )}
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
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.cardInset,
    padding: spacing.md,
  },
  thumbnail: { ...ALERT_THUMBNAIL_SIZE, borderRadius: spacing.sm },
  cornerBadge: {
    position: 'absolute',
    end: -spacing.sm,
    bottom: -spacing.md,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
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
