import { StyleSheet, Text, type TextProps } from 'react-native';
import { textStyles, tones, type TextVariant, type Tone } from '../../config';

export const MAX_FONT_SCALE = 2;
// Titles scale less than body text, as in the system's own text styles.
const MAX_SCALED_FONT_SIZE = 42;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'neutral',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const textStyle = textStyles[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_SCALED_FONT_SIZE / textStyle.fontSize,
      )}
      style={[
        textStyle,
        { color: tones[tone].foreground },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
