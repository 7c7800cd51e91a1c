import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../config';
import { AppText } from './AppText';
import { Button } from './Button';
import { HaloIcon } from './HaloIcon';
import type { IconComponent, LabeledAction } from './types';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  action?: LabeledAction;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <HaloIcon icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText tone="muted" isCentered>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} style={styles.button} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  text: { maxWidth: 320, gap: spacing.sm },
  button: { minWidth: 200 },
});
