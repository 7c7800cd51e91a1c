import { useEffect, useState, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppLogo, AppText } from '../../src/components/common';
import { colors, radii, shadows, spacing } from '../../src/config';
import type { FakePushGateway } from '../standIns';

const DISPLAY_DURATION_MS = 6000;

interface AlertBannerProps {
  pushGateway: FakePushGateway;
}

/** Shows the latest audible alert as the phone's notification banner would. */
export function AlertBanner({ pushGateway }: AlertBannerProps) {
  const alert = useSyncExternalStore(pushGateway.subscribeToChanges, () =>
    pushGateway.presentedAlerts.filter(({ isSilent }) => !isSilent).at(-1),
  );
  const [hiddenAlertId, setHiddenAlertId] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(
      () => setHiddenAlertId(alert?.id),
      DISPLAY_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [alert]);

  if (!alert || alert.id === hiddenAlertId) {
    return null;
  }

  const handlePress = () => {
    setHiddenAlertId(alert.id);
    pushGateway.pressAlert(alert);
  };

  return (
    <Pressable
      role="button"
      testID="alert-banner"
      onPress={handlePress}
      style={styles.banner}
    >
      <AppLogo size={38} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{alert.title}</AppText>
        <AppText variant="caption" numberOfLines={3}>
          {alert.body}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
});
