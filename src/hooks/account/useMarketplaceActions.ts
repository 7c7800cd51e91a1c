import { useServices, useToast } from '../../contexts';
import type { ConfirmedAction } from '../../types';
import { useRefresh } from '../watchlist';
import { useConfirmedAction } from './useConfirmedAction';

interface MarketplaceActions {
  isSyncing: boolean;
  syncWatchlist: () => Promise<void>;
  unlink: ConfirmedAction;
}

export function useMarketplaceActions(): MarketplaceActions {
  const { marketplace, sync } = useServices();
  const { showToast } = useToast();
  const unlink = useConfirmedAction(marketplace.unlinkAccount);
  const { isRefreshing, refreshData } = useRefresh(async () => {
    if ((await sync.requestSync('userRefresh')) === 'cooldown') {
      showToast({ message: 'Checked moments ago. We’ll sync again shortly.' });
    }
  });

  return { isSyncing: isRefreshing, syncWatchlist: refreshData, unlink };
}
