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
import { useServices } from '../contexts';
import { useSubmittableForm } from '../hooks/common';
import type { RootStackScreenProps } from '../types';
import { normalizeEmail } from '../utils';

export function SignUpScreen({
  navigation,
  route,
}: RootStackScreenProps<'SignUp'>) {
  const { session } = useServices();
  const { form, formError, isSubmitting, submitForm } = useSubmittableForm({
    defaultValues: { email: route.params?.email ?? '', password: '' },
    fieldsByErrorCode: { email_taken: 'email' },
    onSubmit: ({ email, password }) =>
      session.signUp({ email: normalizeEmail(email), password }),
  });

  return (
    <AuthLayout
      title="Create your account"
      description="It’s free. Next, you’ll connect eBay."
      onBack={navigation.goBack}
    >
      <FormProvider {...form}>
        <EmailField
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField isNew onSubmitEditing={submitForm} />
      </FormProvider>
      <SubmitSection
        label="Create account"
        error={formError}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      <AuthPrompt question="Already have an account?">
        <TextButton
          label="Sign in"
          onPress={() =>
            navigation.replace('SignIn', { email: form.getValues('email') })
          }
        />
      </AuthPrompt>
      <TextButton
        label="How we handle your data"
        onPress={() => navigation.navigate('Privacy')}
        style={styles.privacy}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  privacy: { alignSelf: 'center', marginTop: 'auto' },
});
