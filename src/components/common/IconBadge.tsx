import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../../config';
import type { IconComponent } from './types';

const CORNER_RADIUS_RATIOS = { square: 0.28, circle: 0.5 };

interface IconBadgeProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  shape?: keyof typeof CORNER_RADIUS_RATIOS;
}

export function IconBadge({
  icon: Icon,
  tone = 'accent',
  size = 32,
  shape = 'square',
}: IconBadgeProps) {
  const { foreground, background } = tones[tone];
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: size * CORNER_RADIUS_RATIOS[shape],
    backgroundColor: background,
  };
  return (
    <View aria-hidden style={[styles.badge, frameStyle]}>
      <Icon size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
