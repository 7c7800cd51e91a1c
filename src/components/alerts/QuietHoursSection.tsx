import Moon from 'lucide-react-native/icons/moon';
import { Card, Section, SwitchRow } from '../common';
import { QuietHoursFields } from './QuietHoursFields';
import type { PrefsSectionProps } from './types';

const INITIAL_QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };
const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };

export function QuietHoursSection({ prefs, onChange }: PrefsSectionProps) {
  const { quietStart, quietEnd } = prefs;
  const isEnabled = quietStart !== null && quietEnd !== null;

  return (
    <Section title="Quiet hours">
      <Card>
        <SwitchRow
          icon={Moon}
          title="Quiet hours"
          subtitle="Alerts in the last 5 minutes still arrive"
          value={isEnabled}
          onValueChange={isOn =>
            onChange(isOn ? INITIAL_QUIET_HOURS : NO_QUIET_HOURS)
          }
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
