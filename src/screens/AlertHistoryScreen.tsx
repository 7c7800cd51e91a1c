import Bell from 'lucide-react-native/icons/bell';
import { useMemo } from 'react';
import { ALERT_THUMBNAIL_SIZE, AlertHistoryRow } from '../components/alerts';
import {
  EmptyState,
  ListPlaceholder,
  ListSkeleton,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SectionedList,
} from '../components/common';
import { useDateFormats } from '../hooks/common';
import { useAlerts, useConnectionStatus } from '../hooks/data';
import { useItemsById, useOpenItem } from '../hooks/watchlist';
import type { RootStackScreenProps } from '../types';
import { getAlertTimeMs, groupIntoSections } from '../utils';

export function AlertHistoryScreen({
  navigation,
}: RootStackScreenProps<'AlertHistory'>) {
  const alerts = useAlerts(['sent', 'failed', 'dropped']);
  const itemsById = useItemsById();
  const connection = useConnectionStatus();
  const { formatDay, formatTime } = useDateFormats();
  const openItem = useOpenItem();

  const sections = useMemo(
    () =>
      groupIntoSections(alerts.data ?? [], alert =>
        formatDay(getAlertTimeMs(alert)),
      ),
    [alerts.data, formatDay],
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Alert history" onBack={navigation.goBack} />}
    >
      <SectionedList
        sections={sections}
        renderRow={alert => (
          <AlertHistoryRow
            alert={alert}
            item={
              alert.watchItemId === null
                ? undefined
                : itemsById.get(alert.watchItemId)
            }
            timeText={formatTime(getAlertTimeMs(alert))}
            onOpenItem={openItem}
          />
        )}
        onRefresh={alerts.refetch}
        header={<OfflineBanner {...connection} />}
        placeholder={
          <ListPlaceholder
            query={alerts}
            subject="your alert history"
            skeleton={<ListSkeleton imageSize={ALERT_THUMBNAIL_SIZE} />}
          >
            <EmptyState
              icon={Bell}
              title="No alerts yet"
              message="Alerts appear here once they are sent, along with any that failed or fell in quiet hours."
              action={{ label: 'Back to alerts', onPress: navigation.goBack }}
            />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
}
