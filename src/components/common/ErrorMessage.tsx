import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';
import { useAnnouncement } from './useAnnouncement';

interface ErrorMessageProps {
  /** Nothing is rendered without one. */
  message: string | undefined;
  /** For an error that concerns a whole form, not one field. */
  isBoxed?: boolean;
}

export function ErrorMessage({ message, isBoxed = false }: ErrorMessageProps) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={[styles.row, isBoxed && styles.box]}>
      <View style={styles.icon}>
        <InlineIcon icon={CircleAlert} size={16} color={colors.danger} />
      </View>
      <AppText variant="footnote" tone="danger" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: {
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.dangerTint,
  },
  icon: { marginTop: 1 },
  text: { flex: 1 },
});
