import { Screen, ScreenHeader } from '../components/common';
import {
  ItemDetailSkeleton,
  ItemPlaceholder,
  ItemScrollView,
  ItemSettingsSection,
  ItemTiles,
  ItemTitle,
  KeyFiguresCard,
  OpenListingBar,
} from '../components/itemDetail';
import { SyncBanners } from '../components/watchlist';
import { useServices } from '../contexts';
import {
  useAccount,
  useAlertPrefs,
  useConnectionStatus,
  useRegionalSettings,
} from '../hooks/data';
import { useOpenListing, useWatchItem } from '../hooks/watchlist';
import type { RootStackScreenProps } from '../types';

export function ItemDetailScreen({
  navigation,
  route,
}: RootStackScreenProps<'ItemDetail'>) {
  const { item, isLoading, isError, refetchItem } = useWatchItem(
    route.params.itemId,
  );
  const { editQueue } = useServices();
  const link = useAccount().data?.marketplaceLink;
  const prefs = useAlertPrefs().data;
  const connection = useConnectionStatus();
  const { locale } = useRegionalSettings();
  const openListing = useOpenListing();

  if (isLoading) {
    return <ItemDetailSkeleton onBack={navigation.goBack} />;
  }
  if (!item) {
    return (
      <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
        <ItemPlaceholder
          isError={isError}
          onRetry={refetchItem}
          onOpenWatchlist={() =>
            navigation.popTo('Tabs', { screen: 'Watchlist' })
          }
        />
      </Screen>
    );
  }

  // The key discards the scroll offset and typed text when an alert opens another item.
  return (
    <Screen
      isScrollable={false}
      hasTopInset={false}
      footer={<OpenListingBar onPress={() => openListing(item.listingUrl)} />}
    >
      <ItemScrollView key={item.id} item={item} onBack={navigation.goBack}>
        <ItemTitle item={item} />
        {item.state === 'active' && (
          <SyncBanners
            link={link}
            connection={connection}
            subject="This item"
            onReconnect={() => navigation.navigate('ConnectMarketplace')}
          />
        )}
        <KeyFiguresCard item={item} locale={locale} />
        <ItemTiles item={item} locale={locale} />
        {item.state === 'active' && (
          <ItemSettingsSection
            item={item}
            prefs={prefs}
            locale={locale}
            onChange={changes => editQueue.editItem(item.id, changes)}
          />
        )}
      </ItemScrollView>
    </Screen>
  );
}
