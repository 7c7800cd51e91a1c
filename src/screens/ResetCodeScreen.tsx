import { FormProvider } from 'react-hook-form';
import {
  AuthLayout,
  AuthPrompt,
  CodeField,
  SubmitSection,
} from '../components/auth';
import { TextButton } from '../components/common';
import { useServices } from '../contexts';
import { useCodeResend } from '../hooks/account';
import { useSubmittableForm } from '../hooks/common';
import type { RootStackScreenProps } from '../types';

export function ResetCodeScreen({
  navigation,
  route,
}: RootStackScreenProps<'ResetCode'>) {
  const { email } = route.params;
  const { api } = useServices();
  const { remainingSeconds, isResending, resendCode } = useCodeResend(email);
  const { form, formError, isSubmitting, submitForm } = useSubmittableForm({
    defaultValues: { code: '' },
    fieldsByErrorCode: { invalid_reset_code: 'code' },
    onSubmit: async ({ code }) => {
      await api.auth.verifyResetCode({ email, code });
      navigation.navigate('NewPassword', { email, code });
    },
  });

  return (
    <AuthLayout
      title="Check your email"
      description={`If ${email} has an account, its code is on the way.`}
      onBack={navigation.goBack}
    >
      <FormProvider {...form}>
        <CodeField onComplete={submitForm} />
      </FormProvider>
      <SubmitSection
        label="Continue"
        error={formError}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      <AuthPrompt question="No email yet?">
        <TextButton
          label={
            remainingSeconds > 0
              ? `Resend in ${remainingSeconds}s`
              : 'Resend code'
          }
          isDisabled={remainingSeconds > 0}
          isLoading={isResending}
          onPress={resendCode}
        />
      </AuthPrompt>
    </AuthLayout>
  );
}
