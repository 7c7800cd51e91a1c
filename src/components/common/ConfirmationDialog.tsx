import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { colors, shadows, spacing } from '../../config';
import type { Confirmation } from '../../types';
import { Button } from './Button';
import { Card } from './Card';
import { ErrorMessage } from './ErrorMessage';
import { IconBadge } from './IconBadge';
import { ModalOverlay } from './ModalOverlay';
import { TitleBlock } from './TitleBlock';
import type { IconComponent } from './types';

const MIN_BUTTON_WIDTH = 100;

interface ConfirmationDialogProps extends Confirmation {
  icon: IconComponent;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmationDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmationDialogProps) {
  const { fontScale } = useWindowDimensions();
  const buttonStyle = [
    styles.button,
    { flexBasis: MIN_BUTTON_WIDTH * fontScale },
  ];

  function handleClose() {
    if (!isLoading) {
      onCancel();
    }
  }

  return (
    <ModalOverlay
      isVisible={isVisible}
      label={title}
      onClose={handleClose}
      style={styles.overlay}
    >
      <Card style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <View style={styles.summary}>
            <IconBadge
              icon={icon}
              tone={isDestructive ? 'danger' : 'accent'}
              size={56}
              shape="circle"
            />
            <TitleBlock title={title} message={message} isCentered />
          </View>
          <ErrorMessage isBoxed message={error} />
          <View style={styles.buttons}>
            <Button
              label={cancelLabel}
              variant="outline"
              isDisabled={isLoading}
              onPress={onCancel}
              style={buttonStyle}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
              style={buttonStyle}
            />
          </View>
        </ScrollView>
      </Card>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.xxxl,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 311,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: 20, padding: 20 },
  summary: { alignItems: 'center', gap: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, flexShrink: 1 },
});
