import { View } from 'react-native';
import type { WatchItem } from '../../types';
import { AppText } from '../common';

interface ItemTitleProps {
  item: WatchItem;
}

export function ItemTitle({ item }: ItemTitleProps) {
  return (
    <View>
      <AppText role="heading" variant="heading" selectable>
        {item.title}
      </AppText>
      {item.variation !== '' && (
        <AppText tone="muted">{item.variation}</AppText>
      )}
    </View>
  );
}
