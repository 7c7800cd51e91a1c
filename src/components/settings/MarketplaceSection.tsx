import Link from 'lucide-react-native/icons/link';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ConfirmedAction, MarketplaceLink } from '../../types';
import { formatCount } from '../../utils';
import {
  ConfirmationDialog,
  IconRow,
  RowGroup,
  Section,
  StatusPill,
} from '../common';

interface MarketplaceSectionProps {
  link: MarketplaceLink;
  itemCount: number | undefined;
  locale: string;
  lastSyncText: string;
  isSyncing: boolean;
  unlink: ConfirmedAction;
  onSync: () => void;
  onReconnect: () => void;
}

export function MarketplaceSection({
  link,
  itemCount,
  locale,
  lastSyncText,
  isSyncing,
  unlink,
  onSync,
  onReconnect,
}: MarketplaceSectionProps) {
  const isActive = link.status === 'active';
  return (
    <Section title="eBay account">
      <RowGroup>
        <IconRow
          icon={Link}
          title={link.username}
          isTitleSingleLine
          subtitle={
            itemCount === undefined
              ? undefined
              : formatCount(itemCount, 'watched item', locale)
          }
          trailing={
            isActive ? (
              <StatusPill label="Connected" tone="success" />
            ) : (
              <StatusPill label="Disconnected" tone="warning" />
            )
          }
        />
        {isActive ? (
          <IconRow
            icon={RefreshCw}
            title="Sync now"
            subtitle={
              link.lastSyncError === null
                ? lastSyncText
                : `${lastSyncText}. ${link.lastSyncError}`
            }
            isLoading={isSyncing}
            onPress={onSync}
          />
        ) : (
          <IconRow
            icon={PlugZap}
            title="Reconnect"
            subtitle="Your items may be out of date"
            hasChevron
            onPress={onReconnect}
          />
        )}
        <IconRow
          icon={Unlink}
          title="Unlink"
          hasChevron
          onPress={unlink.requestConfirmation}
        />
      </RowGroup>
      <ConfirmationDialog
        {...unlink.confirmation}
        icon={Unlink}
        title="Unlink eBay?"
        message="This deletes your items here, with their targets, reminders and alerts. Nothing changes on eBay."
        confirmLabel="Unlink"
        isDestructive
      />
    </Section>
  );
}
