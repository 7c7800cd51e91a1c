import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import { AppText, Button, HaloIcon, Sheet, TextButton } from '../common';

interface PermissionSheetProps {
  isVisible: boolean;
  needsExactAlarms: boolean;
  onAccept: () => void;
  onDismiss: () => void;
}

export function PermissionSheet({
  isVisible,
  needsExactAlarms,
  onAccept,
  onDismiss,
}: PermissionSheetProps) {
  return (
    <Sheet
      isVisible={isVisible}
      title="Never miss an ending"
      onClose={onDismiss}
    >
      <HaloIcon icon={BellRing} />
      <AppText tone="muted" isCentered style={styles.text}>
        Allow notifications, and we’ll tell you before your auctions end and
        when a price meets your target.
        {needsExactAlarms &&
          ' Then allow “Alarms & reminders”, so that alerts arrive on time.'}
      </AppText>
      <View style={styles.buttons}>
        <Button label="Turn on notifications" onPress={onAccept} />
        <TextButton label="Not now" onPress={onDismiss} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: 340, alignSelf: 'center' },
  buttons: { gap: spacing.xs },
});
