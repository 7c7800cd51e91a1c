import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durationsMs, radii, shadows, spacing } from '../../config';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  /** False for content that shows the title and a way to close. */
  hasHeader?: boolean;
  onClose: () => void;
  /** The moment to focus a field: `autoFocus` opens no keyboard in an Android modal. */
  onShow?: () => void;
}

export function Sheet({
  isVisible,
  title,
  hasHeader = true,
  onClose,
  onShow,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <ModalOverlay
      isVisible={isVisible}
      label={title}
      onClose={onClose}
      onShow={onShow}
      style={styles.overlay}
    >
      <Animated.View
        entering={FadeInDown.duration(durationsMs.medium)}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.handle} />
        {hasHeader && (
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
        )}
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1 },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm },
});
