import KeyRound from 'lucide-react-native/icons/key-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config';
import { formatCount } from '../../utils';
import { AppText } from './AppText';
import { Banner } from './Banner';

interface OfflineBannerProps {
  isOffline: boolean;
  isTokenUnreadable: boolean;
  pendingEditCount: number;
}

/** Shown while the app cannot exchange data with the server. */
export function OfflineBanner({
  isOffline,
  isTokenUnreadable,
  pendingEditCount,
}: OfflineBannerProps) {
  if (isTokenUnreadable) {
    return (
      <Banner
        tone="warning"
        icon={KeyRound}
        title="Prices and alerts aren’t updating"
        message="Your phone couldn’t read your sign-in. Restart it, or sign out and in again."
      />
    );
  }
  if (!isOffline) {
    return null;
  }
  const detail =
    pendingEditCount > 0
      ? `${formatCount(pendingEditCount, 'change')} will sync later.`
      : 'Showing what was last synced.';
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <WifiOff size={18} color={colors.secondaryText} />
      <AppText variant="footnote" style={styles.text}>
        {`You’re offline. ${detail}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
    paddingHorizontal: spacing.cardInset,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
