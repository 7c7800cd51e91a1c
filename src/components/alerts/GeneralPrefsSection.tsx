import Bell from 'lucide-react-native/icons/bell';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { RowGroup, SwitchRow } from '../common';
import type { PrefsSectionProps } from './types';

export function GeneralPrefsSection({ prefs, onChange }: PrefsSectionProps) {
  return (
    <RowGroup>
      <SwitchRow
        icon={Bell}
        title="Allow alerts"
        value={prefs.enabled}
        onValueChange={enabled => onChange({ enabled })}
      />
      <SwitchRow
        icon={BellPlus}
        title="Alert on newly watched items"
        isMuted={!prefs.enabled}
        value={prefs.newItemAlertsEnabled}
        onValueChange={newItemAlertsEnabled =>
          onChange({ newItemAlertsEnabled })
        }
      />
    </RowGroup>
  );
}
