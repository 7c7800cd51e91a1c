import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import { Button, HaloIcon, Sheet, TextButton, TitleBlock } from '../common';

const TITLE = 'Never miss an ending';
const NOTIFICATIONS_MESSAGE =
  'Allow notifications, and we’ll tell you before your auctions end and when a price meets your target.';
const EXACT_ALARMS_MESSAGE = `${NOTIFICATIONS_MESSAGE} Then allow “Alarms & reminders”, so that alerts arrive on time.`;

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
      title={TITLE}
      hasHeader={false}
      onClose={onDismiss}
    >
      <HaloIcon icon={BellRing} />
      <TitleBlock
        title={TITLE}
        message={
          needsExactAlarms ? EXACT_ALARMS_MESSAGE : NOTIFICATIONS_MESSAGE
        }
        isCentered
        style={styles.text}
      />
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
