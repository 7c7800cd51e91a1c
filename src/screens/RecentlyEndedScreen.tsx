import Gavel from 'lucide-react-native/icons/gavel';
import { useMemo } from 'react';
import {
  EmptyState,
  ListPlaceholder,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SectionedList,
} from '../components/common';
import { EndedItemRow, ListingsSkeleton } from '../components/watchlist';
import { useDateFormats } from '../hooks/common';
import {
  useConnectionStatus,
  useEndedItems,
  useRegionalSettings,
} from '../hooks/data';
import { useOpenItem } from '../hooks/watchlist';
import type { RootStackScreenProps } from '../types';
import { getEndedTimeMs, groupIntoSections } from '../utils';

export function RecentlyEndedScreen({
  navigation,
}: RootStackScreenProps<'RecentlyEnded'>) {
  const endedItems = useEndedItems();
  const connection = useConnectionStatus();
  const regionalSettings = useRegionalSettings();
  const { formatDay } = useDateFormats();
  const openItem = useOpenItem();

  const sections = useMemo(
    () =>
      groupIntoSections(endedItems.data ?? [], item =>
        formatDay(getEndedTimeMs(item)),
      ),
    [endedItems.data, formatDay],
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Recently ended"
          subtitle="The last 7 days"
          onBack={navigation.goBack}
        />
      }
    >
      <SectionedList
        sections={sections}
        renderRow={item => (
          <EndedItemRow
            item={item}
            regionalSettings={regionalSettings}
            onPress={openItem}
          />
        )}
        onRefresh={endedItems.refetch}
        header={<OfflineBanner {...connection} />}
        placeholder={
          <ListPlaceholder
            query={endedItems}
            subject="ended items"
            skeleton={<ListingsSkeleton />}
          >
            <EmptyState
              icon={Gavel}
              title="Nothing has ended lately"
              message="When an item on your watchlist ends, its final price stays here for 7 days."
              action={{
                label: 'Back to watchlist',
                onPress: navigation.goBack,
              }}
            />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
}
