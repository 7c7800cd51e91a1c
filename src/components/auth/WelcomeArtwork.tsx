import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { colors, radii, shadows, spacing } from '../../config';
import { AppLogo, AppText } from '../common';
import { GradedCard } from './GradedCard';

export function WelcomeArtwork() {
  return (
    <View aria-hidden style={styles.artwork}>
      <View style={styles.cards}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 342 200"
          preserveAspectRatio="xMidYMax meet"
          style={StyleSheet.absoluteFill}
        >
          <GradedCard
            color="red"
            grade={8}
            jerseyNumber={23}
            transform="translate(6 50) rotate(-13) scale(0.9)"
          />
          <GradedCard
            color="green"
            grade={9}
            jerseyNumber={12}
            transform="translate(213 22) rotate(13) scale(0.9)"
          />
          <GradedCard
            color="blue"
            grade={10}
            jerseyNumber={17}
            transform="translate(101 1)"
          />
        </Svg>
      </View>
      <View style={styles.notification}>
        <AppLogo size={38} />
        <View style={styles.notificationText}>
          <AppText variant="rowTitle" allowFontScaling={false}>
            2 minutes left · $412.00
          </AppText>
          <AppText
            variant="footnote"
            tone="muted"
            allowFontScaling={false}
            numberOfLines={1}
          >
            2018 Chrome Refractor Rookie #150
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, justifyContent: 'center' },
  cards: { flexGrow: 1, minHeight: 88, maxHeight: 224 },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  notificationText: { flex: 1 },
});
