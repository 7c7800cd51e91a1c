import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../config';
import { Button } from './Button';
import { HaloIcon } from './HaloIcon';
import { TitleBlock } from './TitleBlock';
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
      <TitleBlock
        title={title}
        message={message}
        isCentered
        style={styles.text}
      />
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
  text: { maxWidth: 320 },
  button: { minWidth: 200 },
});
