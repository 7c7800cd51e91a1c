import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import { Button, ErrorMessage, type LabeledAction } from '../common';

interface SubmitSectionProps extends LabeledAction {
  error: string | undefined;
}

export function SubmitSection({ error, ...action }: SubmitSectionProps) {
  return (
    <View style={styles.section}>
      <ErrorMessage isBoxed message={error} />
      <Button {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg, marginTop: spacing.sm },
});
