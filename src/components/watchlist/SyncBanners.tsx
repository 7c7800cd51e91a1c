import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ConnectionStatus } from '../../hooks/data';
import type { MarketplaceLink } from '../../types';
import { Banner, OfflineBanner } from '../common';

interface SyncBannersProps {
  link: MarketplaceLink | null | undefined;
  connection: ConnectionStatus;
  /** The subject of "… may be out of date". */
  subject: string;
  onReconnect: () => void;
}

/** One banner for each reason why the data on screen may be out of date. */
export function SyncBanners({
  link,
  connection,
  subject,
  onReconnect,
}: SyncBannersProps) {
  const isDisconnected =
    link?.status === 'expired' || link?.status === 'revoked';
  const syncError = link?.status === 'active' ? link.lastSyncError : null;

  return (
    <>
      {isDisconnected && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title="eBay is disconnected"
          message={`${subject} may be out of date`}
          action={{ label: 'Reconnect', onPress: onReconnect }}
        />
      )}
      {syncError !== null && !connection.isOffline && (
        <Banner
          tone="warning"
          icon={CloudAlert}
          title={`${subject} may be out of date`}
          message={syncError}
        />
      )}
      <OfflineBanner {...connection} />
    </>
  );
}
