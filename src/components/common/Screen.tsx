import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../config';
import { ScreenToast } from './ScreenToast';

interface ScreenProps extends PropsWithChildren {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed under the content, above the keyboard. */
  footer?: ReactNode;
  /** False for a footer without a background and divider. */
  hasFooterBar?: boolean;
  /** Drawn behind everything, the status bar included. */
  backdrop?: ReactNode;
  /** False for a screen that brings its own list: the content then has no gutter or gap. */
  isScrollable?: boolean;
  /** False for content that extends under the status bar. */
  hasTopInset?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  header,
  footer,
  hasFooterBar = Boolean(footer),
  backdrop,
  isScrollable = true,
  hasTopInset = true,
  contentStyle,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms use padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {backdrop}
      {hasTopInset && <View style={{ height: insets.top }} />}
      {header}
      <View style={styles.fill}>
        {isScrollable ? (
          <ScrollView
            // Lets a hardware keyboard scroll a screen that has no control.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        <ScreenToast />
      </View>
      <View
        style={[
          hasFooterBar && styles.footerBar,
          { paddingBottom: bottomInset },
        ]}
      >
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  footerBar: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
