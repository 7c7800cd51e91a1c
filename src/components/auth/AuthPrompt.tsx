import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import { AppText } from '../common';

interface AuthPromptProps extends PropsWithChildren {
  question: string;
}

/** A question, with the text button that answers it as the child. */
export function AuthPrompt({ question, children }: AuthPromptProps) {
  return (
    <View style={styles.prompt}>
      <AppText variant="footnote" tone="muted" isCentered>
        {question}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.sm,
  },
});
