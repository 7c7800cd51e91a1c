import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { colors } from '../../config';
import { getNewPasswordError, MIN_PASSWORD_LENGTH } from '../../utils';
import { AppPressable, TextField } from '../common';

const NEW_PASSWORD_RULES = { validate: getNewPasswordError };
const CURRENT_PASSWORD_RULES = { required: 'Enter your password.' };

interface PasswordFieldProps {
  label?: string;
  isNew?: boolean;
  onSubmitEditing: () => void;
}

/** The `password` field of the enclosing `FormProvider`. */
export function PasswordField({
  label = 'Password',
  isNew = false,
  onSubmitEditing,
}: PasswordFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  const { field, fieldState } = useController<{ password: string }>({
    name: 'password',
    rules: isNew ? NEW_PASSWORD_RULES : CURRENT_PASSWORD_RULES,
  });
  const ToggleIcon = isRevealed ? EyeOff : Eye;
  return (
    <TextField
      ref={field.ref}
      label={label}
      value={field.value}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onSubmitEditing={onSubmitEditing}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <AppPressable
          aria-label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.toggle}
        >
          <ToggleIcon size={20} color={colors.secondaryText} />
        </AppPressable>
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'center' },
});
