import { useWindowDimensions } from 'react-native';
import type { WatchItem } from '../../types';
import { AppText } from '../common';

interface ListingNameProps {
  item: WatchItem;
}

export function ListingName({ item }: ListingNameProps) {
  const { fontScale } = useWindowDimensions();
  const titleLineCount = Math.max(2, Math.round(2 * fontScale));
  return (
    <>
      <AppText variant="rowTitle" numberOfLines={titleLineCount}>
        {item.title}
      </AppText>
      {item.variation !== '' && (
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {item.variation}
        </AppText>
      )}
    </>
  );
}
