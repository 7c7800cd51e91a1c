import { useController, useWatch } from 'react-hook-form';
import { useServices } from '../../contexts';
import type { PickedImage } from '../../services';
import type { FeedbackCategory } from '../../types';
import { getScreenshotError } from '../../utils';
import { useSubmittableForm, type SubmittableForm } from '../common';

interface FeedbackValues {
  category: FeedbackCategory;
  message: string;
  screenshot: PickedImage | null;
}

interface FeedbackForm extends SubmittableForm<FeedbackValues> {
  hasDraft: boolean;
  isSent: boolean;
  screenshotUri: string | undefined;
  screenshotError: string | undefined;
  pickScreenshot: () => Promise<void>;
  removeScreenshot: () => void;
}

export function useFeedbackForm(): FeedbackForm {
  const { adapters, api, reportError } = useServices();
  const submittableForm = useSubmittableForm<FeedbackValues>({
    defaultValues: { category: 'bug', message: '', screenshot: null },
    onSubmit: values =>
      api.feedback.sendFeedback({
        ...values,
        message: values.message.trim(),
        appVersion: adapters.config.appVersion,
      }),
  });
  const { form } = submittableForm;
  const message = useWatch({ control: form.control, name: 'message' });
  const { field: screenshotField } = useController({
    control: form.control,
    name: 'screenshot',
  });
  const { errors, isSubmitSuccessful } = form.formState;

  function setScreenshot(image: PickedImage | null) {
    const errorMessage = image && getScreenshotError(image);
    if (errorMessage) {
      form.setError('screenshot', { message: errorMessage });
      return;
    }
    screenshotField.onChange(image);
    form.clearErrors('screenshot');
  }

  async function pickScreenshot() {
    try {
      setScreenshot(await adapters.imagePicker.pickImage());
    } catch (error) {
      reportError(error);
      form.setError('screenshot', {
        message: 'Couldn’t open that image. Try another one.',
      });
    }
  }

  return {
    ...submittableForm,
    hasDraft:
      !isSubmitSuccessful &&
      (message.trim() !== '' || screenshotField.value !== null),
    isSent: isSubmitSuccessful,
    screenshotUri: screenshotField.value?.uri,
    screenshotError: errors.screenshot?.message,
    pickScreenshot,
    removeScreenshot: () => setScreenshot(null),
  };
}
