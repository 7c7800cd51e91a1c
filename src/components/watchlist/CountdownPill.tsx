import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { useCountdown } from '../../hooks/watchlist';
import { StatusPill } from '../common';

interface CountdownPillProps {
  endTime: string;
}

export function CountdownPill({ endTime }: CountdownPillProps) {
  const { text, spokenText, tone } = useCountdown(endTime);
  // A flattened view would lose its label.
  return (
    <View collapsable={false} role="timer" aria-label={spokenText}>
      <StatusPill size="large" icon={Clock} label={text} tone={tone} />
    </View>
  );
}
