import EyeOff from 'lucide-react-native/icons/eye-off';
import { EmptyState, ErrorState } from '../common';

interface ItemPlaceholderProps {
  isError: boolean;
  onRetry: () => void;
  onOpenWatchlist: () => void;
}

export function ItemPlaceholder({
  isError,
  onRetry,
  onOpenWatchlist,
}: ItemPlaceholderProps) {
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
