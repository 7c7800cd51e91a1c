import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WelcomeArtwork } from '../components/auth';
import {
  AppLogo,
  AppText,
  Button,
  GlowBackdrop,
  Screen,
} from '../components/common';
import { spacing } from '../config';
import type { RootStackScreenProps } from '../types';

const COMPACT_WINDOW_HEIGHT = 700;

export function WelcomeScreen({ navigation }: RootStackScreenProps<'Welcome'>) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <Screen
      backdrop={<GlowBackdrop verticalPosition={0.22} />}
      footer={
        <View style={styles.actions}>
          <Button
            label="Create account"
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            label="Sign in"
            variant="outline"
            onPress={() => navigation.navigate('SignIn')}
          />
        </View>
      }
      hasFooterBar={false}
      contentStyle={[styles.content, !isCompact && styles.spaciousContent]}
    >
      <View style={styles.brand}>
        <AppLogo size={36} />
        <AppText variant="heading">Going Twice</AppText>
      </View>
      <WelcomeArtwork />
      <View style={styles.introduction}>
        <AppText role="heading" variant={isCompact ? 'screenTitle' : 'display'}>
          {'Be there when\nthe auction ends'}
        </AppText>
        <AppText tone="muted">
          Live countdowns and well-timed alerts for everything on your eBay
          watchlist. Free,&nbsp;with&nbsp;no&nbsp;ads.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  spaciousContent: { gap: spacing.xl, paddingBottom: 72 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introduction: { gap: spacing.md },
  actions: { gap: spacing.md, paddingHorizontal: spacing.sm },
});
