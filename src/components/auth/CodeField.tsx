import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config';
import {
  getResetCodeError,
  normalizeResetCode,
  RESET_CODE_LENGTH,
} from '../../utils';
import { AppText, ErrorMessage } from '../common';

const DIGIT_INDEXES = Array.from(
  { length: RESET_CODE_LENGTH },
  (_, index) => index,
);

interface CodeFieldProps {
  onComplete: () => void;
}

/** The `code` field of the enclosing `FormProvider`. One input covers the boxes, so paste and autofill work. */
export function CodeField({ onComplete }: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController<{ code: string }>({
    name: 'code',
    rules: { validate: getResetCodeError },
  });
  const activeIndex = Math.min(field.value.length, RESET_CODE_LENGTH - 1);

  function handleChangeText(text: string) {
    // A whole code that is pasted after earlier digits replaces them.
    const appendedCode = normalizeResetCode(text.slice(field.value.length));
    const code =
      appendedCode.length === RESET_CODE_LENGTH
        ? appendedCode
        : normalizeResetCode(text);
    field.onChange(code);
    if (code.length === RESET_CODE_LENGTH && code !== field.value) {
      onComplete();
    }
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {DIGIT_INDEXES.map(index => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === activeIndex && styles.activeBox,
                fieldState.invalid && styles.invalidBox,
              ]}
            >
              <AppText variant="heading">{field.value[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={field.ref}
          aria-label={`${RESET_CODE_LENGTH}-digit code`}
          value={field.value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <ErrorMessage message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  activeBox: { borderWidth: 2, borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { opacity: 0.02, color: colors.card },
});
