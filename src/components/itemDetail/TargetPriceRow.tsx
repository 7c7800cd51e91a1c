import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import type { WatchItem } from '../../types';
import { formatMoney } from '../../utils';
import { AppText, IconRow } from '../common';
import { TargetPriceSheet } from './TargetPriceSheet';

interface TargetPriceRowProps {
  item: WatchItem;
  locale: string;
  onChange: (targetPrice: string | null) => void;
}

export function TargetPriceRow({
  item,
  locale,
  onChange,
}: TargetPriceRowProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const targetCurrency = item.targetCurrency ?? item.currency;

  function handleSave(targetPrice: string | null) {
    setIsSheetVisible(false);
    onChange(targetPrice);
  }

  return (
    <>
      <IconRow
        icon={Target}
        title="Target price"
        subtitle={
          targetCurrency === item.currency
            ? undefined
            : `Now listed in ${item.currency}. Set the target again.`
        }
        trailing={
          item.targetPrice === null ? (
            <AppText tone="muted">Not set</AppText>
          ) : (
            <AppText variant="strongLabel">
              {formatMoney(item.targetPrice, targetCurrency, locale)}
            </AppText>
          )
        }
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <TargetPriceSheet
        isVisible={isSheetVisible}
        item={item}
        locale={locale}
        onSave={handleSave}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
