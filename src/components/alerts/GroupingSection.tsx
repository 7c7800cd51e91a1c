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
          subtitle="When 5 or more auctions end close together, early reminders sound once."
          isMuted={!prefs.enabled}
          value={prefs.alertGroupingEnabled}
          onValueChange={alertGroupingEnabled =>
            onChange({ alertGroupingEnabled })
          }
        />
        <SwitchRow
          icon={Volume1}
          title="Limit last-minute sounds"
          subtitle="When many end together, one sound every 5 minutes. Items you pinned, bid on or set a target for always sound."
          isMuted={!prefs.enabled}
          value={prefs.finalAlertLimitEnabled}
          onValueChange={finalAlertLimitEnabled =>
            onChange({ finalAlertLimitEnabled })
          }
        />
      </RowGroup>
    </Section>
  );
}
