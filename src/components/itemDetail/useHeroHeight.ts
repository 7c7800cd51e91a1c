import { useWindowDimensions } from 'react-native';

const HERO_HEIGHT_RATIO = 0.27;
const MIN_HERO_HEIGHT = 120;

/** Excludes the status bar. Large text takes room from the hero, so that the countdown stays in view. */
export function useHeroHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  return Math.max(
    MIN_HERO_HEIGHT,
    (height * HERO_HEIGHT_RATIO) / Math.max(1, fontScale),
  );
}
