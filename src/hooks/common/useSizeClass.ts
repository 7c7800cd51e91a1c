import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

/** `isCompact` is true on a narrow phone, and where large text leaves as little room. */
export function useSizeClass() {
  const { width, fontScale } = useWindowDimensions();
  return {
    isCompact: width / fontScale < COMPACT_WINDOW_WIDTH,
    isLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
