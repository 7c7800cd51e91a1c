import { FormProvider } from 'react-hook-form';
import { AuthLayout, EmailField, SubmitSection } from '../components/auth';
import { useServices } from '../contexts';
import { useSubmittableForm } from '../hooks/common';
import type { RootStackScreenProps } from '../types';
import { normalizeEmail } from '../utils';

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootStackScreenProps<'ForgotPassword'>) {
  const { api } = useServices();
  const { form, formError, isSubmitting, submitForm } = useSubmittableForm({
    defaultValues: { email: route.params.email },
    onSubmit: async values => {
      const email = normalizeEmail(values.email);
      await api.auth.requestResetCode({ email });
      navigation.navigate('ResetCode', { email });
    },
  });

  return (
    <AuthLayout
      title="Reset your password"
      description="Enter the email you signed up with, and we’ll send you a 6-digit code."
      onBack={navigation.goBack}
    >
      <FormProvider {...form}>
        <EmailField returnKeyType="send" onSubmitEditing={submitForm} />
      </FormProvider>
      <SubmitSection
        label="Send code"
        error={formError}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
