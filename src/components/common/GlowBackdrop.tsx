import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../config';

interface GlowBackdropProps {
  /** The centre of the glow, from 0 at the top of the screen to 1 at its bottom. */
  verticalPosition: number;
}

export function GlowBackdrop({ verticalPosition }: GlowBackdropProps) {
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 200"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient
          id={gradientId}
          cx={50}
          cy={verticalPosition * 200}
          r={85}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset="0" stopColor={colors.brand} stopOpacity={0.7} />
          <Stop offset="1" stopColor={colors.brand} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={200} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
