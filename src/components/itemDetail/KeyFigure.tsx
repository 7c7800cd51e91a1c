import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../config';
import { AppText } from '../common';

interface KeyFigureProps {
  label: string;
  value: string;
  /** Replaces the label and value for screen readers. */
  spokenText?: string;
  tone: Tone;
}

export function KeyFigure({
  label,
  value,
  spokenText = `${label} ${value}`,
  tone,
}: KeyFigureProps) {
  // A figure that stands beside another is aligned to its end, unless it wrapped to its own line.
  const [isTrailing, setIsTrailing] = useState(false);

  return (
    <View
      accessible
      role="group"
      aria-label={spokenText}
      onLayout={event => setIsTrailing(event.nativeEvent.layout.x > 0)}
      style={[styles.figure, isTrailing && styles.trailing]}
    >
      <AppText variant="overline" tone="muted">
        {label}
      </AppText>
      <AppText
        variant="keyFigure"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%', gap: 2 },
  trailing: { alignItems: 'flex-end' },
});
