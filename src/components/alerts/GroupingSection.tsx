import Layers from 'lucide-react-native/icons/layers';
import Volume1 from 'lucide-react-native/icons/volume-1';
import { RowGroup, Section, SwitchRow } from '../common';
import type { PrefsSectionProps } from './types';

export function GroupingSection({ prefs, onChange }: PrefsSectionProps) {
  return (
    <Section title="Busy nights">
      <RowGroup>
        <SwitchRow
          icon={Layers}
          title="Group back-to-back endings"
          subtitle="Early reminders for a run of 5 or more auctions make one sound"
          value={prefs.alertGroupingEnabled}
          onValueChange={alertGroupingEnabled =>
            onChange({ alertGroupingEnabled })
          }
        />
        <SwitchRow
          icon={Volume1}
          title="Limit last-minute sounds"
          subtitle="One every 5 minutes in a run. Your pins, targets and bids always sound."
          value={prefs.finalAlertLimitEnabled}
          onValueChange={finalAlertLimitEnabled =>
            onChange({ finalAlertLimitEnabled })
          }
        />
      </RowGroup>
    </Section>
  );
}
