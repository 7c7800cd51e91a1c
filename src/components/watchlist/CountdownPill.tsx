import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { useSizeClass } from '../../hooks/common';
import { useCountdown } from '../../hooks/watchlist';
import { StatusPill } from '../common';

interface CountdownPillProps {
  endTime: string;
}

export function CountdownPill({ endTime }: CountdownPillProps) {
  const { text, spokenText, tone } = useCountdown(endTime);
  const { isCompact } = useSizeClass();
  // A flattened view would lose its label.
  return (
    <View collapsable={false} role="timer" aria-label={spokenText}>
      <StatusPill
        size="large"
        icon={isCompact ? undefined : Clock}
        label={text}
        tone={tone}
      />
    </View>
  );
}
