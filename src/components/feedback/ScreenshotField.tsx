import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { Image, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config';
import { AppText, Card, ErrorMessage, IconButton, IconRow } from '../common';

interface ScreenshotFieldProps {
  imageUri: string | undefined;
  error: string | undefined;
  onPick: () => void;
  onRemove: () => void;
}

export function ScreenshotField({
  imageUri,
  error,
  onPick,
  onRemove,
}: ScreenshotFieldProps) {
  return (
    <View style={styles.field}>
      {imageUri === undefined ? (
        <Card>
          <IconRow
            icon={ImagePlus}
            title="Add a screenshot"
            subtitle="Optional. PNG or JPEG, up to 5 MB"
            onPress={onPick}
          />
        </Card>
      ) : (
        <Card isPadded style={styles.attachment}>
          <Image
            aria-hidden
            source={{ uri: imageUri }}
            style={styles.thumbnail}
          />
          <AppText variant="label" style={styles.label}>
            Screenshot attached
          </AppText>
          <IconButton icon={X} label="Remove screenshot" onPress={onRemove} />
        </Card>
      )}
      <ErrorMessage message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  attachment: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: 44,
    height: 64,
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  label: { flex: 1 },
});
