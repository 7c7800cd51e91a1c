import { useController } from 'react-hook-form';
import { getEmailError } from '../../utils';
import { TextField, type TextFieldProps } from '../common';

type EmailFieldProps = Pick<
  TextFieldProps,
  'returnKeyType' | 'onSubmitEditing'
>;

/** The `email` field of the enclosing `FormProvider`. */
export function EmailField(props: EmailFieldProps) {
  const { field, fieldState } = useController<{ email: string }>({
    name: 'email',
    rules: { validate: getEmailError },
  });
  return (
    <TextField
      ref={field.ref}
      label="Email"
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      placeholder="name@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      // iOS offers saved passwords only beside a username field.
      textContentType="username"
      submitBehavior="submit"
      {...props}
    />
  );
}
