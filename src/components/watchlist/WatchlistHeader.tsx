import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import { useDateFormats } from '../../hooks/common';
import { IconButton, ScreenHeader } from '../common';

interface WatchlistHeaderProps {
  lastSyncAt: string | null;
  canSearch: boolean;
  onSearchPress: () => void;
  onRecentlyEndedPress: () => void;
}

export function WatchlistHeader({
  lastSyncAt,
  canSearch,
  onSearchPress,
  onRecentlyEndedPress,
}: WatchlistHeaderProps) {
  const { formatLastSync } = useDateFormats();
  return (
    <ScreenHeader
      title="Watchlist"
      subtitle={formatLastSync(lastSyncAt)}
      actions={
        <>
          {canSearch && (
            <IconButton icon={Search} label="Search" onPress={onSearchPress} />
          )}
          <IconButton
            icon={History}
            label="Recently ended"
            onPress={onRecentlyEndedPress}
          />
        </>
      }
    />
  );
}
