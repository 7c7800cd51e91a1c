import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../config';
import type { WatchItem } from '../../types';
import { AppText, IconButton } from '../common';
import { ItemHero } from './ItemHero';
import { useHeroHeight } from './useHeroHeight';

const TOP_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;
const FADE_DISTANCE = 48;

interface ItemScrollViewProps extends PropsWithChildren {
  item: WatchItem;
  onBack: () => void;
}

/** The hero and `children`, under a back button that gains a title bar as the hero scrolls away. */
export function ItemScrollView({
  item,
  onBack,
  children,
}: ItemScrollViewProps) {
  const insets = useSafeAreaInsets();
  const heroHeight = useHeroHeight();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });

  const opaqueOffset = heroHeight - TOP_BAR_HEIGHT;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [opaqueOffset - FADE_DISTANCE, opaqueOffset],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <>
      <View style={[styles.topBar, { paddingTop: insets.top + spacing.sm }]}>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.topBarBackground, fadeStyle]}
        />
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
        <Animated.View aria-hidden style={[styles.topBarTitle, fadeStyle]}>
          <AppText variant="strongLabel" numberOfLines={1}>
            {item.title}
          </AppText>
        </Animated.View>
      </View>
      <Animated.ScrollView
        tabIndex={0}
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
      >
        <ItemHero item={item} height={heroHeight} />
        <View style={styles.content}>{children}</View>
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  topBar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  topBarBackground: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  topBarTitle: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.gutter },
});
