import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import { Button } from '../common';

interface SelectionActionsProps {
  isDisabled: boolean;
  onSetAlerts: (alertsEnabled: boolean) => void;
}

export function SelectionActions({
  isDisabled,
  onSetAlerts,
}: SelectionActionsProps) {
  return (
    <View style={styles.row}>
      <Button
        variant="outline"
        label="Alerts off"
        icon={BellOff}
        isSingleLine
        isDisabled={isDisabled}
        onPress={() => onSetAlerts(false)}
        style={styles.button}
      />
      <Button
        label="Alerts on"
        icon={Bell}
        isSingleLine
        isDisabled={isDisabled}
        onPress={() => onSetAlerts(true)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
