import { OfflineBanner, Screen, ScreenHeader } from '../components/common';
import {
  AboutSection,
  AccountSection,
  HelpSection,
  MarketplaceSection,
} from '../components/settings';
import { useServices } from '../contexts';
import { useAccountActions, useMarketplaceActions } from '../hooks/account';
import { useDateFormats } from '../hooks/common';
import {
  useAccount,
  useConnectionStatus,
  useRegionalSettings,
  useWatchlist,
} from '../hooks/data';
import type { TabScreenProps } from '../types';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { adapters } = useServices();
  const link = useAccount().data?.marketplaceLink;
  const itemCount = useWatchlist().data?.length;
  const connectionStatus = useConnectionStatus();
  const { locale } = useRegionalSettings();
  const { formatLastSync } = useDateFormats();
  const { isSyncing, syncWatchlist, unlink } = useMarketplaceActions();
  const accountActions = useAccountActions();

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <OfflineBanner {...connectionStatus} />
      {link && (
        <MarketplaceSection
          link={link}
          itemCount={itemCount}
          locale={locale}
          lastSyncText={formatLastSync(link.lastSyncAt)}
          isSyncing={isSyncing}
          unlink={unlink}
          onSync={syncWatchlist}
          onReconnect={() => navigation.navigate('ConnectMarketplace')}
        />
      )}
      <HelpSection
        onOpenFeedback={() => navigation.navigate('Feedback')}
        onOpenPrivacy={() => navigation.navigate('Privacy')}
      />
      <AccountSection {...accountActions} />
      <AboutSection appVersion={adapters.config.appVersion} />
    </Screen>
  );
}
