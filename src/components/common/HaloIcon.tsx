import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '../../config';
import { IconBadge } from './IconBadge';
import type { IconComponent } from './types';

interface HaloIconProps {
  icon: IconComponent;
  tone?: Tone;
}

export function HaloIcon({ icon, tone = 'accent' }: HaloIconProps) {
  return (
    <View style={styles.frame}>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.halo,
          { backgroundColor: tones[tone].background },
        ]}
      />
      <IconBadge icon={icon} tone={tone} size={88} shape="circle" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', padding: 20 },
  halo: { borderRadius: radii.pill, opacity: 0.5 },
});
