import Bell from 'lucide-react-native/icons/bell';
import Pin from 'lucide-react-native/icons/pin';
import { View } from 'react-native';
import type { AlertPrefs, ItemChanges, WatchItem } from '../../types';
import { RowGroup, SwitchRow } from '../common';
import { ItemReminders } from './ItemReminders';
import { TargetPriceRow } from './TargetPriceRow';

interface ItemSettingsSectionProps {
  item: WatchItem;
  prefs: AlertPrefs | undefined;
  locale: string;
  onChange: (changes: ItemChanges) => void;
}

function describeAlerts(
  item: WatchItem,
  prefs: AlertPrefs | undefined,
): string {
  if (prefs?.enabled === false) {
    return 'All alerts are off in the Alerts tab';
  }
  if (!item.alertsEnabled) {
    return 'Off for this item';
  }
  if (item.listingType === 'fixed') {
    return item.targetPrice === null
      ? 'Set a target price to get an alert'
      : 'When the price meets your target';
  }
  if ((item.offsetsMinutes ?? prefs?.offsetsMinutes)?.length === 0) {
    return 'No reminders before the end';
  }
  return item.offsetsMinutes === null
    ? 'Your default reminders'
    : 'Custom reminders';
}

/** A changed target turns the item's alerts on. The edit includes that, so it also shows offline. */
function buildTargetChanges(
  item: WatchItem,
  targetPrice: string | null,
): ItemChanges {
  const isChanged =
    Number(targetPrice) !== Number(item.targetPrice) ||
    item.targetCurrency !== item.currency;
  return targetPrice !== null && isChanged
    ? { targetPrice, alertsEnabled: true }
    : { targetPrice };
}

export function ItemSettingsSection({
  item,
  prefs,
  locale,
  onChange,
}: ItemSettingsSectionProps) {
  const isAuction = item.listingType !== 'fixed';

  return (
    <RowGroup>
      <View>
        <SwitchRow
          icon={Bell}
          title="Alerts"
          subtitle={describeAlerts(item, prefs)}
          value={item.alertsEnabled}
          onValueChange={alertsEnabled => onChange({ alertsEnabled })}
        />
        {isAuction && item.alertsEnabled && prefs && (
          <ItemReminders
            offsetsMinutes={item.offsetsMinutes}
            defaultOffsetsMinutes={prefs.offsetsMinutes}
            onChange={offsetsMinutes => onChange({ offsetsMinutes })}
          />
        )}
      </View>
      <TargetPriceRow
        item={item}
        locale={locale}
        onChange={targetPrice =>
          onChange(buildTargetChanges(item, targetPrice))
        }
      />
      {isAuction && (
        <SwitchRow
          icon={Pin}
          title="Pin to lock screen"
          subtitle="Shown from 8 hours before the end"
          value={item.pinned}
          onValueChange={pinned => onChange({ pinned })}
        />
      )}
    </RowGroup>
  );
}
