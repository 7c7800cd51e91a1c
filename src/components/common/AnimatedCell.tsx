import { createContext, useContext, useState, type Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { durationsMs } from '../../config';

/** A cell that moves further was recycled for another item, and is not animated. */
const MAX_ANIMATED_INDEX_DISTANCE = 3;

export const CellAnimationContext = createContext(false);

interface AnimatedCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/** A FlashList cell that slides to its new position when a row above it enters or leaves. */
export function AnimatedCell({
  index,
  style,
  ...viewProps
}: AnimatedCellProps) {
  const isAnimationEnabled = useContext(CellAnimationContext);
  const [lastMove, setLastMove] = useState({ index, distance: Infinity });
  if (lastMove.index !== index) {
    setLastMove({ index, distance: Math.abs(index - lastMove.index) });
  }

  const isAnimated =
    isAnimationEnabled && lastMove.distance <= MAX_ANIMATED_INDEX_DISTANCE;
  const transitionStyle = {
    transitionProperty: 'top',
    transitionDuration: isAnimated ? durationsMs.medium : 0,
  } as const;

  return <Animated.View {...viewProps} style={[style, transitionStyle]} />;
}
