import Smartphone from 'lucide-react-native/icons/smartphone';
import { formatCount } from '../../utils';
import { Card, Chip, ChipGroup, IconRow, Section } from '../common';
import type { PrefsSectionProps } from './types';

const ACTIVITY_COUNTS = [1, 2, 3];

export function LockScreenSection({ prefs, onChange }: PrefsSectionProps) {
  return (
    <Section title="Lock screen">
      <Card>
        <IconRow
          icon={Smartphone}
          title="Auctions shown"
          trailing={
            <ChipGroup
              role="radiogroup"
              label="Auctions shown on the lock screen"
            >
              {ACTIVITY_COUNTS.map(count => (
                <Chip
                  key={count}
                  role="radio"
                  label={String(count)}
                  accessibilityLabel={formatCount(count, 'auction')}
                  isSelected={count === prefs.maxLiveActivities}
                  onPress={() => onChange({ maxLiveActivities: count })}
                />
              ))}
            </ChipGroup>
          }
        />
      </Card>
    </Section>
  );
}
