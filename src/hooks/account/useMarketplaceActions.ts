import { useServices, useToast } from '../../contexts';
import type { ConfirmedAction } from '../../types';
import { useAsyncAction, useConfirmedAction } from '../common';

interface MarketplaceActions {
  isSyncing: boolean;
  syncWatchlist: () => Promise<void>;
  unlink: ConfirmedAction;
}

export function useMarketplaceActions(): MarketplaceActions {
  const { marketplace, sync } = useServices();
  const { showToast } = useToast();
  const unlink = useConfirmedAction(marketplace.unlinkAccount);
  const { isPending, runAction } = useAsyncAction(async () => {
    if ((await sync.requestSync('userRefresh')) === 'cooldown') {
      showToast({ message: 'Checked moments ago. We’ll sync again shortly.' });
    }
  });

  return { isSyncing: isPending, syncWatchlist: runAction, unlink };
}
