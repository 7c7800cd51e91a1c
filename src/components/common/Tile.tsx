import { StyleSheet } from 'react-native';
import { colors, radii } from '../../config';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Card } from './Card';

interface TileProps {
  label: string;
  value: string;
  /** A pressable tile is raised, so that it also stands out inside a card. */
  onPress?: () => void;
}

/** Shares the width of a row equally with its sibling tiles. */
export function Tile({ label, value, onPress }: TileProps) {
  const card = (
    <Card
      isPadded
      accessible={!onPress}
      style={[styles.card, onPress ? styles.raised : styles.column]}
    >
      <AppText variant="overline" tone="muted">
        {label}
      </AppText>
      <AppText variant="strongLabel">{value}</AppText>
    </Card>
  );

  if (!onPress) {
    return card;
  }
  return (
    <AppPressable
      aria-label={`${label} ${value}`}
      onPress={() => onPress()}
      style={styles.column}
    >
      {card}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  card: { gap: 2, borderRadius: radii.control },
  raised: { flexGrow: 1, backgroundColor: colors.raised },
});
