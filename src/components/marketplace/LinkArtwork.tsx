import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../config';
import { AppLogo, IconBadge } from '../common';

const ENDPOINT_SIZE = 68;
const STATE_BADGES = {
  unlinked: { icon: Link, tone: 'accent' },
  linked: { icon: Check, tone: 'success' },
  warning: { icon: TriangleAlert, tone: 'warning' },
  failed: { icon: Unlink, tone: 'danger' },
} as const;

export type LinkArtworkState = keyof typeof STATE_BADGES;

interface LinkArtworkProps {
  state: LinkArtworkState;
}

export function LinkArtwork({ state }: LinkArtworkProps) {
  const { icon, tone } = STATE_BADGES[state];
  const color = tones[tone].foreground;
  const connector = (
    <View style={[styles.connector, { backgroundColor: color }]} />
  );
  return (
    <View aria-hidden style={styles.artwork}>
      <AppLogo size={ENDPOINT_SIZE} />
      {connector}
      <View style={[styles.badgeRing, { borderColor: color }]}>
        <IconBadge icon={icon} tone={tone} size={36} shape="circle" />
      </View>
      {connector}
      <IconBadge icon={Store} tone="neutral" size={ENDPOINT_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: { width: spacing.xl, height: 2, opacity: 0.5 },
  badgeRing: { borderWidth: 2, borderRadius: radii.pill },
});
