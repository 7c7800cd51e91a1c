import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

// Beside two actions on a narrow phone, a larger title would break inside a word.
const MAX_TITLE_FONT_SCALE = 1.35;

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Adds a back button, and makes the title smaller. */
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
}: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      )}
      <View style={styles.titles}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={onBack ? 'heading' : 'screenTitle'}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="footnote" tone="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
