import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import { useRegionalSettings } from '../../hooks/data';
import { parseOffset, type OffsetUnit } from '../../utils';
import { Button, Chip, ChipGroup, Sheet, TextField } from '../common';

const UNITS: { value: OffsetUnit; label: string }[] = [
  { value: 'minutes', label: 'min' },
  { value: 'hours', label: 'hours' },
];

interface OffsetSheetProps {
  isVisible: boolean;
  offsetsMinutes: number[];
  onAdd: (offsetMinutes: number) => void;
  onClose: () => void;
}

export function OffsetSheet({
  isVisible,
  offsetsMinutes,
  onAdd,
  onClose,
}: OffsetSheetProps) {
  const { locale } = useRegionalSettings();
  const [unit, setUnit] = useState<OffsetUnit>('minutes');
  const form = useForm({ defaultValues: { text: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'text',
  });

  const handleSubmit = form.handleSubmit(({ text }) => {
    const result = parseOffset(text, unit, locale);
    if (!result.isValid) {
      form.setError('text', { message: result.errorMessage });
    } else if (offsetsMinutes.includes(result.offsetMinutes)) {
      form.setError('text', { message: 'You already have this reminder.' });
    } else {
      onAdd(result.offsetMinutes);
      form.setValue('text', '');
    }
  });

  function handleUnitChange(nextUnit: OffsetUnit) {
    setUnit(nextUnit);
    form.clearErrors();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Add a reminder"
      onShow={() => form.setFocus('text')}
      onClose={onClose}
    >
      <TextField
        ref={field.ref}
        label="Time before the end"
        hint="From 1 minute to 48 hours"
        error={fieldState.error?.message}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => handleSubmit()}
        inputMode="decimal"

        trailing={
          <View style={styles.units}>
            <ChipGroup role="radiogroup" label="Unit">
              {UNITS.map(({ value, label }) => (
                <Chip
                  key={value}
                  role="radio"
                  label={label}
                  accessibilityLabel={value}
                  isSelected={value === unit}
                  onPress={() => handleUnitChange(value)}
                />
              ))}
            </ChipGroup>
          </View>
        }
      />
      <Button label="Add reminder" onPress={handleSubmit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  units: { paddingHorizontal: spacing.sm },
});
