import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import { AppText } from '../common';

interface AboutSectionProps {
  appVersion: string;
}

export function AboutSection({ appVersion }: AboutSectionProps) {
  return (
    <View style={styles.section}>
      <AppText variant="caption" tone="muted" isCentered>
        Going Twice is free. When you buy through a link in the app, eBay may
        pay us a commission at no extra cost to you.
      </AppText>
      <AppText variant="pill" tone="muted" isCentered>
        Version {appVersion}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
});
