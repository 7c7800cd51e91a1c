import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import type { WatchItem } from '../../types';
import { formatMoney, formatTargetInput, parseTargetPrice } from '../../utils';
import { Button, Sheet, TextField } from '../common';

interface TargetPriceSheetProps {
  isVisible: boolean;
  item: WatchItem;
  locale: string;
  /** Receives null to clear the target. */
  onSave: (targetPrice: string | null) => void;
  onClose: () => void;
}

/** The form outlives the sheet's visibility, so closing it by accident loses no typed text. */
export function TargetPriceSheet({
  isVisible,
  item,
  locale,
  onSave,
  onClose,
}: TargetPriceSheetProps) {
  const form = useForm({
    values: { text: formatTargetInput(item.targetPrice ?? '', locale) },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'text',
  });
  const currentPrice = formatMoney(item.currentPrice, item.currency, locale);

  const handleSubmit = form.handleSubmit(({ text }) => {
    const result = parseTargetPrice(text, locale);
    if (result.isValid) {
      onSave(result.targetPrice);
    } else {
      form.setError('text', { message: result.errorMessage });
    }
  });

  return (
    <Sheet
      isVisible={isVisible}
      title="Target price"
      onShow={() => form.setFocus('text')}
      onClose={onClose}
    >
      <TextField
        ref={field.ref}
        label={`Alert me at or under (${item.currency})`}
        hint={`The price is ${currentPrice} now, before shipping.`}
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => handleSubmit()}
        inputMode="decimal"

        selectTextOnFocus
      />
      <View style={styles.buttons}>
        {item.targetPrice !== null && (
          <Button
            variant="outline"
            label="Remove"
            onPress={() => onSave(null)}
            style={styles.button}
          />
        )}
        <Button label="Save" onPress={handleSubmit} style={styles.button} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
