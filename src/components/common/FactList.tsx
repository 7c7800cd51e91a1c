import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { RowGroup } from './RowGroup';
import type { IconComponent } from './types';

export interface Fact {
  icon: IconComponent;
  title: string;
  description: string;
}

interface FactListProps {
  facts: Fact[];
}

export function FactList({ facts }: FactListProps) {
  return (
    <RowGroup>
      {facts.map(({ icon, title, description }) => (
        <View key={title} accessible style={styles.row}>
          <IconBadge icon={icon} />
          <View style={styles.text}>
            <AppText variant="strongLabel">{title}</AppText>
            <AppText variant="footnote" tone="muted">
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.cardInset },
  text: { flex: 1, gap: 2 },
});
