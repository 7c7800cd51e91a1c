import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts, radii, sizes, spacing } from '../../config';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { ErrorMessage } from './ErrorMessage';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  labelAccessory?: ReactNode;
  /** Shown under the field while there is no error. */
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  labelAccessory,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText aria-hidden variant="rowTitle">
            {label}
          </AppText>
          {labelAccessory}
        </View>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          style={[styles.input, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <ErrorMessage message={error} />
      {hint !== undefined && !error && (
        <AppText variant="footnote" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accentTint,
    outlineStyle: 'solid',
    outlineWidth: 3,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.dangerTint },
  leading: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    padding: spacing.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
