import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import type { IconComponent } from './types';
import { WrappingRow } from './WrappingRow';

const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  ellipsizeMode: 'middle',
  adjustsFontSizeToFit: true,
  minimumFontScale: 0.8,
} as const;

export interface IconRowProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Grey, for a setting that has no effect at present. */
  isMuted?: boolean;
  /** For a username or an email address, which would wrap inside a word. */
  isTitleSingleLine?: boolean;
  onPress?: () => void;
}

export function IconRow({
  icon,
  title,
  subtitle,
  trailing,
  hasChevron = false,
  isDestructive = false,
  isLoading = false,
  isMuted = false,
  isTitleSingleLine = false,
  onPress,
}: IconRowProps) {
  const mutedTone = isMuted ? 'muted' : undefined;
  const tone = isDestructive ? 'danger' : mutedTone;
  const content = (
    <View style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <WrappingRow trailing={trailing} prefersFullTextWidth={isTitleSingleLine}>
        <AppText
          variant="label"
          tone={tone}
          {...(isTitleSingleLine && SINGLE_LINE_PROPS)}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        )}
      </WrappingRow>
      {isLoading && <ActivityIndicator aria-hidden color={colors.accent} />}
      {hasChevron && <ChevronRight size={18} color={colors.secondaryText} />}
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <AppPressable
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
    >
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.cardInset,
    paddingVertical: 10,
  },
});
