import Trash from 'lucide-react-native/icons/trash';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  ConfirmationDialog,
  ErrorMessage,
  Screen,
  ScreenHeader,
} from '../components/common';
import {
  CategoryField,
  FeedbackSentState,
  MessageField,
  ScreenshotField,
} from '../components/feedback';
import { spacing } from '../config';
import { useFeedbackForm } from '../hooks/account';
import { useDiscardConfirmation } from '../hooks/common';
import type { RootStackScreenProps } from '../types';

export function FeedbackScreen({
  navigation,
}: RootStackScreenProps<'Feedback'>) {
  const feedback = useFeedbackForm();
  const discardConfirmation = useDiscardConfirmation(feedback.hasDraft);

  if (feedback.isSent) {
    return (
      <Screen>
        <FeedbackSentState onDone={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen
      header={<ScreenHeader title="Send feedback" onBack={navigation.goBack} />}
      footer={
        <>
          <ErrorMessage isBoxed message={feedback.formError} />
          <Button
            label="Send"
            isLoading={feedback.isSubmitting}
            onPress={feedback.submitForm}
          />
        </>
      }
      contentStyle={styles.content}
    >
      <FormProvider {...feedback.form}>
        <CategoryField />
        <MessageField />
      </FormProvider>
      <ScreenshotField
        imageUri={feedback.screenshotUri}
        error={feedback.screenshotError}
        onPick={feedback.pickScreenshot}
        onRemove={feedback.removeScreenshot}
      />
      <AppText variant="footnote" tone="muted">
        Sent with your email and app version.
      </AppText>
      <ConfirmationDialog
        {...discardConfirmation}
        icon={Trash}
        title="Discard your feedback?"
        message="You haven’t sent it yet."
        cancelLabel="Keep"
        confirmLabel="Discard"
        isDestructive
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
