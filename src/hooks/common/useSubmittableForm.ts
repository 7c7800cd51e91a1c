import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { ApiError } from '../../services';
import { useErrorDescriber } from './useErrorDescriber';

interface SubmittableFormOptions<Values extends FieldValues> {
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<void>;
  /** The field under which to show an `ApiError`, by its `code`. */
  fieldsByErrorCode?: Record<string, Path<Values>>;
}

export interface SubmittableForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** A failure of the last submission that belongs to no field. */
  formError: string | undefined;
  isSubmitting: boolean;
  submitForm: () => Promise<void>;
}

/** A form that shows the server's refusal beside the field that caused it, or else as `formError`. */
export function useSubmittableForm<Values extends FieldValues>({
  defaultValues,
  onSubmit,
  fieldsByErrorCode = {},
}: SubmittableFormOptions<Values>): SubmittableForm<Values> {
  const form = useForm<Values>({ defaultValues });
  const describeError = useErrorDescriber();
  const { errors, isSubmitting } = form.formState;

  function showError(error: unknown) {
    if (error instanceof ApiError) {
      const fieldNames = Object.keys(defaultValues) as Path<Values>[];
      const fieldName =
        fieldsByErrorCode[error.code] ??
        fieldNames.find(name => name in error.fieldErrors);
      if (fieldName) {
        form.setError(
          fieldName,
          { message: error.fieldErrors[fieldName] ?? error.message },
          { shouldFocus: true },
        );
        return;
      }
    }
    form.setError('root', { message: describeError(error) });
  }

  async function submitForm() {
    // The keyboard's return key stays enabled during a submission.
    if (!isSubmitting) {
      await form.handleSubmit(values => onSubmit(values).catch(showError))();
    }
  }

  return { form, formError: errors.root?.message, isSubmitting, submitForm };
}
