import { FormProvider } from 'react-hook-form';
import { AuthLayout, PasswordField, SubmitSection } from '../components/auth';
import { useServices, useToast } from '../contexts';
import { useSubmittableForm } from '../hooks/common';
import type { RootStackScreenProps } from '../types';

export function NewPasswordScreen({
  navigation,
  route,
}: RootStackScreenProps<'NewPassword'>) {
  const { email, code } = route.params;
  const { session } = useServices();
  const { showToast } = useToast();
  const { form, formError, isSubmitting, submitForm } = useSubmittableForm({
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => {
      await session.resetPassword({ email, code, password });
      showToast({ message: 'Password changed' });
    },
  });

  return (
    <AuthLayout
      title="Choose a new password"
      description="You’ll be signed in here, and signed out on your other phones."
      onBack={navigation.goBack}
    >
      <FormProvider {...form}>
        <PasswordField
          isNew
          label="New password"
          onSubmitEditing={submitForm}
        />
      </FormProvider>
      <SubmitSection
        label="Save password"
        error={formError}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
