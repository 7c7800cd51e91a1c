import MailCheck from 'lucide-react-native/icons/mail-check';
import { EmptyState, useAnnouncement } from '../common';

const TITLE = 'Feedback sent';

interface FeedbackSentStateProps {
  onDone: () => void;
}

export function FeedbackSentState({ onDone }: FeedbackSentStateProps) {
  useAnnouncement(TITLE);
  return (
    <EmptyState
      icon={MailCheck}
      tone="success"
      title={TITLE}
      message="Thank you. If it needs an answer, we’ll reply by email."
      action={{ label: 'Done', onPress: onDone }}
    />
  );
}
