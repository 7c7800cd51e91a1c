import MessageSquare from 'lucide-react-native/icons/message-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { IconRow, RowGroup, Section } from '../common';

interface HelpSectionProps {
  onOpenFeedback: () => void;
  onOpenPrivacy: () => void;
}

export function HelpSection({
  onOpenFeedback,
  onOpenPrivacy,
}: HelpSectionProps) {
  return (
    <Section title="Help">
      <RowGroup>
        <IconRow
          icon={MessageSquare}
          title="Send feedback"
          hasChevron
          onPress={onOpenFeedback}
        />
        <IconRow
          icon={ShieldCheck}
          title="Privacy"
          hasChevron
          onPress={onOpenPrivacy}
        />
      </RowGroup>
    </Section>
  );
}
