import Moon from 'lucide-react-native/icons/moon';
import { useServices } from '../../contexts';
import { Card, Section, SwitchRow } from '../common';
import { QuietHoursFields } from './QuietHoursFields';
import type { PrefsSectionProps } from './types';

const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };

export function QuietHoursSection({ prefs, onChange }: PrefsSectionProps) {
  const { lastQuietHoursStore } = useServices();
  const { quietStart, quietEnd } = prefs;
  const isEnabled = quietStart !== null && quietEnd !== null;

  function handleToggle() {
    if (isEnabled) {
      lastQuietHoursStore.setState({ quietStart, quietEnd });
      onChange(NO_QUIET_HOURS);
    } else {
      onChange(lastQuietHoursStore.getState());
    }
  }

  return (
    <Section title="Quiet hours">
      <Card>
        <SwitchRow
          icon={Moon}
          title="Quiet hours"
          subtitle="Alerts in the last 5 minutes still arrive"
          isMuted={!prefs.enabled}
          value={isEnabled}
          onValueChange={handleToggle}
        />
        {isEnabled && (
          <QuietHoursFields
            quietHours={{ quietStart, quietEnd }}
            onChange={onChange}
          />
        )}
      </Card>
    </Section>
  );
}
