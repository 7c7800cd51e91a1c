import Eye from 'lucide-react-native/icons/eye';
import { useAsyncAction } from '../../hooks/common';
import { EmptyState } from '../common';

interface EmptyWatchlistStateProps {
  onRefresh: () => Promise<unknown>;
}

export function EmptyWatchlistState({ onRefresh }: EmptyWatchlistStateProps) {
  const { isPending, runAction } = useAsyncAction(onRefresh);
  return (
    <EmptyState
      icon={Eye}
      title="Nothing to count down"
      message="Your watchlist is empty — watch items on the marketplace and they appear here."
      action={{
        label: 'Refresh',
        isLoading: isPending,
        onPress: runAction,
      }}
    />
  );
}
