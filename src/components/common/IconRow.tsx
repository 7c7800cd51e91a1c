import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import type { IconComponent } from './types';
import { WrappingRow } from './WrappingRow';

export interface IconRowProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isLoading?: boolean;
  onPress?: () => void;
}

export function IconRow({
  icon,
  title,
  subtitle,
  value,
  trailing,
  hasChevron = false,
  isDestructive = false,
  isLoading = false,
  onPress,
}: IconRowProps) {
  const content = (
    <View style={styles.row}>
      <IconBadge icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
      <WrappingRow
        trailing={
          value === undefined ? (
            trailing
          ) : (
            <AppText variant="footnote" tone="muted">
              {value}
            </AppText>
          )
        }
      >
        <AppText variant="label" tone={isDestructive ? 'danger' : 'neutral'}>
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
