import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  AuthLayout,
  AuthPrompt,
  EmailField,
  PasswordField,
  SubmitSection,
} from '../components/auth';
import { TextButton } from '../components/common';
import { spacing } from '../config';
import { useServices } from '../contexts';
import { useSubmittableForm } from '../hooks/common';
import type { RootStackScreenProps } from '../types';
import { normalizeEmail } from '../utils';

export function SignInScreen({
  navigation,
  route,
}: RootStackScreenProps<'SignIn'>) {
  const { session } = useServices();
  const { form, formError, isSubmitting, submitForm } = useSubmittableForm({
    defaultValues: { email: route.params?.email ?? '', password: '' },
    onSubmit: ({ email, password }) =>
      session.signIn({ email: normalizeEmail(email), password }),
  });

  return (
    <AuthLayout
      title="Welcome back"
      description="Sign in to see what’s ending soon."
      onBack={navigation.goBack}
    >
      <FormProvider {...form}>
        <EmailField
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField onSubmitEditing={submitForm} />
      </FormProvider>
      <TextButton
        label="Forgot password?"
        onPress={() =>
          navigation.navigate('ForgotPassword', {
            email: form.getValues('email'),
          })
        }
        style={styles.forgotPassword}
      />
      <SubmitSection
        label="Sign in"
        error={formError}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      <AuthPrompt question="New to Going Twice?">
        <TextButton
          label="Create account"
          onPress={() =>
            navigation.replace('SignUp', { email: form.getValues('email') })
          }
        />
      </AuthPrompt>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: {
    alignSelf: 'flex-end',
    marginTop: -spacing.md,
    marginBottom: -spacing.lg,
  },
});
