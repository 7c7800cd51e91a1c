import EyeOff from 'lucide-react-native/icons/eye-off';
import { EmptyState, ErrorState } from '../common';
import { ItemDetailSkeleton } from './ItemDetailSkeleton';

interface ItemPlaceholderProps {
  isLoading: boolean;
  isError: boolean;
  onRetry: () => void;
  onOpenWatchlist: () => void;
}

export function ItemPlaceholder({
  isLoading,
  isError,
  onRetry,
  onOpenWatchlist,
}: ItemPlaceholderProps) {
  if (isLoading) {
    return <ItemDetailSkeleton />;
  }
  if (isError) {
    return <ErrorState title="Couldn’t load this item" onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon={EyeOff}
      title="This item is no longer on your watchlist"
      message="You stopped watching it on eBay, or it ended more than 7 days ago."
      action={{ label: 'Go to watchlist', onPress: onOpenWatchlist }}
    />
  );
}
