import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config';
import { formatCount } from '../../utils';
import { AppText } from './AppText';

interface OfflineBannerProps {
  isOffline: boolean;
  pendingEditCount: number;
}

export function OfflineBanner({
  isOffline,
  pendingEditCount,
}: OfflineBannerProps) {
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
