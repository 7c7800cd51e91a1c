import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import type { WatchlistCriteria } from '../../utils';
import { EmptyState } from '../common';
import { FILTER_LABELS } from './FilterBar';

const EMPTY_FILTER_CONTENT = {
  alerting: {
    icon: BellOff,
    title: 'No items are alerting',
    message: 'Tap an item’s bell, or swipe it left, to turn its alerts on.',
  },
  endingSoon: {
    icon: Clock,
    title: 'Nothing ends within the hour',
    message: 'Auctions appear here for their last hour.',
  },
  fixedPrice: {
    icon: Tag,
    title: 'No fixed-price items',
    message: 'Buy It Now listings that you watch on eBay appear here.',
  },
};

interface NoResultsStateProps extends WatchlistCriteria {
  onShowAll: () => void;
}

export function NoResultsState({
  filter,
  query,
  onShowAll,
}: NoResultsStateProps) {
  const searchText = query.trim();
  const action = { label: 'Show all items', onPress: onShowAll };

  if (filter !== 'all' && searchText === '') {
    return <EmptyState {...EMPTY_FILTER_CONTENT[filter]} action={action} />;
  }
  return (
    <EmptyState
      icon={Search}
      title="No matches"
      message={
        filter === 'all'
          ? `Nothing on your watchlist matches “${searchText}”. Check the spelling, or try fewer words.`
          : `Nothing under “${FILTER_LABELS[filter]}” matches “${searchText}”. Try fewer words, or another filter.`
      }
      action={action}
    />
  );
}
