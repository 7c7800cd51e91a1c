import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useRegionalSettings } from '../../hooks/data';
import type { FeedbackCategory } from '../../types';
import {
  countFeedbackCharacters,
  formatNumber,
  getFeedbackMessageError,
  MAX_FEEDBACK_LENGTH,
} from '../../utils';
import { AppText, TextField } from '../common';

const PLACEHOLDERS: Record<FeedbackCategory, string> = {
  bug: 'What happened, and what did you expect?',
  idea: 'What would make Going Twice better?',
  other: 'Ask a question, or tell us anything.',
};

/** The `message` field of the enclosing `FormProvider`. */
export function MessageField() {
  const { locale } = useRegionalSettings();
  const category = useWatch<{ category: FeedbackCategory }>({
    name: 'category',
  });
  const { field, fieldState } = useController<{ message: string }>({
    name: 'message',
    rules: { validate: message => getFeedbackMessageError(message, locale) },
  });
  const characterCount = countFeedbackCharacters(field.value);

  // No maxLength: it would silently truncate pasted text.
  return (
    <TextField
      ref={field.ref}
      label="Message"
      labelAccessory={
        <AppText
          variant="caption"
          tone={characterCount > MAX_FEEDBACK_LENGTH ? 'danger' : 'muted'}
          style={styles.counter}
        >
          {`${formatNumber(characterCount, locale)} of ${formatNumber(MAX_FEEDBACK_LENGTH, locale)}`}
        </AppText>
      }
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      placeholder={PLACEHOLDERS[category]}
      multiline
      textAlignVertical="top"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  counter: { fontVariant: ['tabular-nums'] },
  input: { height: 152, lineHeight: 22 },
});
