import Target from 'lucide-react-native/icons/target';
import type { WatchItem } from '../../types';
import { describeTargetComparison } from '../../utils';
import { StatusPill } from '../common';

interface TargetBadgeProps {
  item: WatchItem;
  locale: string;
}

export function TargetBadge({ item, locale }: TargetBadgeProps) {
  const comparison = describeTargetComparison(item, locale);
  return (
    comparison && (
      <StatusPill
        icon={Target}
        label={comparison.text}
        tone={comparison.isTargetMet ? 'success' : 'muted'}
      />
    )
  );
}
