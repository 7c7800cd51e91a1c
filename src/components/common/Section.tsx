import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
}

export function Section({ title, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" tone="muted">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
});
