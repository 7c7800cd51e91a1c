import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config';
import {
  AppLogo,
  GlowBackdrop,
  Screen,
  ScreenHeader,
  TitleBlock,
} from '../common';

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  description: string;
  onBack: () => void;
}

export function AuthLayout({
  title,
  description,
  onBack,
  children,
}: AuthLayoutProps) {
  return (
    <Screen
      backdrop={<GlowBackdrop verticalPosition={0} />}
      header={<ScreenHeader onBack={onBack} actions={<AppLogo size={36} />} />}
      contentStyle={styles.content}
    >
      <TitleBlock
        title={title}
        message={description}
        titleVariant="screenTitle"
        style={styles.introduction}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  introduction: { paddingVertical: spacing.sm },
});
