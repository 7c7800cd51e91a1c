import Eye from 'lucide-react-native/icons/eye';
import { useRefresh } from '../../hooks/watchlist';
import { EmptyState } from '../common';

interface EmptyWatchlistStateProps {
  onRefresh: () => Promise<unknown>;
}

export function EmptyWatchlistState({ onRefresh }: EmptyWatchlistStateProps) {
  const { isRefreshing, refreshData } = useRefresh(onRefresh);
  return (
    <EmptyState
      icon={Eye}
      title="Nothing to count down yet"
      message="Your watchlist is empty — watch items on the marketplace and they appear here."
      action={{
        label: 'Refresh',
        isLoading: isRefreshing,
        onPress: refreshData,
      }}
    />
  );
}
