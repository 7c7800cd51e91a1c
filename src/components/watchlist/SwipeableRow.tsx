import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, radii } from '../../config';
import type { WatchItem } from '../../types';
import { SwipeAction } from './SwipeAction';

interface SwipeableRowProps extends PropsWithChildren {
  item: WatchItem;
  isEnabled: boolean;
  onSwipe: () => void;
}

/** Calls `onSwipe` when the row is released past the threshold, and springs back. */
export function SwipeableRow({
  item,
  isEnabled,
  onSwipe,
  children,
}: SwipeableRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The item as it was before the swipe, so that the panel keeps its label while it closes.
  const [swipedItem, setSwipedItem] = useRecyclingState<WatchItem | null>(
    null,
    [item.id],
  );

  // A recycled row must not inherit the translation of its previous item.
  useLayoutEffect(() => swipeableRef.current?.reset(), [item.id]);

  function handleSwipe() {
    setSwipedItem(item);
    onSwipe();
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}
      renderRightActions={progress => (
        <SwipeAction
          progress={progress}
          enablesAlerts={!(swipedItem ?? item).alertsEnabled}
        />
      )}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableClose={() => setSwipedItem(null)}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card },
  // A pressed row is translucent, and the panel must not show through it.
  row: { borderRadius: radii.card, backgroundColor: colors.background },
});
