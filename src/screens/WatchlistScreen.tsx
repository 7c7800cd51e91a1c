import { AlertWarningBanner, PermissionSheet } from '../components/alerts';
import {
  ListPlaceholder,
  Screen,
  SectionedList,
  TextButton,
} from '../components/common';
import {
  EmptyWatchlistState,
  FilterBar,
  ListingsSkeleton,
  NoResultsState,
  SearchBar,
  SelectionActions,
  SelectionHeader,
  SyncBanners,
  WatchItemRow,
  WatchlistHeader,
} from '../components/watchlist';
import { useServices } from '../contexts';
import { usePermissionPrompt } from '../hooks/alerts';
import {
  useAccount,
  useConnectionStatus,
  useRegionalSettings,
  useWatchlist,
} from '../hooks/data';
import {
  useAlertToggles,
  useHardwareBack,
  useItemSelection,
  useOpenItem,
  useWatchlistResults,
} from '../hooks/watchlist';
import type { TabScreenProps, WatchItem } from '../types';

export function WatchlistScreen({ navigation }: TabScreenProps<'Watchlist'>) {
  const { sync } = useServices();
  const watchlist = useWatchlist();
  const link = useAccount().data?.marketplaceLink;
  const connection = useConnectionStatus();
  const { locale } = useRegionalSettings();
  const lastSyncAt = link?.lastSyncAt ?? null;
  const hasItems = Boolean(watchlist.data?.length);

  const results = useWatchlistResults(watchlist.data);
  const selection = useItemSelection(
    results.sections.flatMap(section => section.items),
  );
  const { isSelecting } = selection;
  const { toggleItemAlerts, setAlertsForItems } = useAlertToggles();
  const openItem = useOpenItem();
  const requestSync = () => sync.requestSync('userRefresh');
  const permissionPrompt = usePermissionPrompt(lastSyncAt !== null);

  useHardwareBack(isSelecting, selection.endSelection);
  useHardwareBack(results.isSearching && !isSelecting, results.closeSearch);

  function handleSetAlerts(alertsEnabled: boolean) {
    setAlertsForItems(selection.selectedItems, alertsEnabled);
    selection.endSelection();
  }

  function renderRow(item: WatchItem) {
    return (
      <WatchItemRow
        item={item}
        locale={locale}
        isSelected={selection.selectedIds?.has(item.id)}
        onPress={isSelecting ? selection.toggleItem : openItem}
        onLongPress={
          isSelecting ? selection.toggleItem : selection.startSelection
        }
        onToggleAlerts={toggleItemAlerts}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      footer={
        isSelecting && (
          <SelectionActions
            isDisabled={selection.selectedItems.length === 0}
            onSetAlerts={handleSetAlerts}
          />
        )
      }
    >
      {!isSelecting && !results.isSearching && (
        <WatchlistHeader
          lastSyncAt={lastSyncAt}
          canSearch={hasItems}
          onSearchPress={results.openSearch}
          onRecentlyEndedPress={() => navigation.navigate('RecentlyEnded')}
        />
      )}
      {isSelecting && (
        <SelectionHeader
          selectedCount={selection.selectedItems.length}
          areAllSelected={selection.areAllSelected}
          onToggleAll={selection.toggleAllItems}
          onCancel={selection.endSelection}
        />
      )}
      {results.isSearching && (
        <SearchBar
          query={results.query}
          onQueryChange={results.setQuery}
          onCancel={results.closeSearch}
        />
      )}
      <SectionedList
        sections={results.sections}
        renderRow={renderRow}
        scrollResetKey={`${results.filter} ${results.query}`}
        onRefresh={requestSync}
        header={
          <>
            <SyncBanners
              link={link}
              connection={connection}
              subject="These items"
              onReconnect={() => navigation.navigate('ConnectMarketplace')}
            />
            {!permissionPrompt.isVisible && <AlertWarningBanner />}
            {hasItems && (
              <FilterBar
                filter={results.filter}
                onFilterChange={results.setFilter}
              />
            )}
          </>
        }
        action={
          isSelecting ? (
            <TextButton label="Done" onPress={selection.endSelection} />
          ) : (
            <TextButton
              label="Select"
              onPress={selection.startEmptySelection}
            />
          )
        }
        placeholder={
          <ListPlaceholder
            query={watchlist}
            subject="your watchlist"
            skeleton={<ListingsSkeleton hasFilterBar />}
          >
            {hasItems ? (
              <NoResultsState
                filter={results.filter}
                query={results.query}
                onShowAll={results.resetCriteria}
              />
            ) : (
              <EmptyWatchlistState onRefresh={requestSync} />
            )}
          </ListPlaceholder>
        }
      />
      <PermissionSheet
        isVisible={permissionPrompt.isVisible}
        needsExactAlarms={permissionPrompt.needsExactAlarms}
        onAccept={permissionPrompt.acceptPrompt}
        onDismiss={permissionPrompt.dismissPrompt}
      />
    </Screen>
  );
}
