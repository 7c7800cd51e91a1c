import { memo } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import type { WatchItem } from '../../types';
import { AppPressable } from '../common';
import { AlertBell } from './AlertBell';
import { SelectionMark } from './SelectionMark';
import { SwipeableRow } from './SwipeableRow';
import { WatchItemCard } from './WatchItemCard';

interface WatchItemRowProps {
  item: WatchItem;
  locale: string;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (itemId: string) => void;
  onLongPress: (itemId: string) => void;
  onToggleAlerts: (item: WatchItem) => void;
}

/** Memoized so that a changed item renders only its own row. Pass callbacks that keep their identity. */
export const WatchItemRow = memo(function WatchItemRowContent({
  item,
  locale,
  isSelected,
  onPress,
  onLongPress,
  onToggleAlerts,
}: WatchItemRowProps) {
  const isSelecting = isSelected !== undefined;
  const accessibilityActions = [
    {
      name: 'toggleAlerts',
      label: item.alertsEnabled ? 'Turn alerts off' : 'Turn alerts on',
    },
    { name: 'select', label: isSelected ? 'Deselect' : 'Select' },
  ];

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'toggleAlerts') {
      onToggleAlerts(item);
    } else if (nativeEvent.actionName === 'select') {
      onLongPress(item.id);
    }
  }

  return (
    <SwipeableRow
      item={item}
      isEnabled={!isSelecting}
      onSwipe={() => onToggleAlerts(item)}
    >
      {/* Not gesture-handler's Pressable, which drops accessibility actions on iOS. */}
      <AppPressable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onPress(item.id)}
        onLongPress={() => onLongPress(item.id)}
      >
        <WatchItemCard
          item={item}
          locale={locale}
          isSelected={isSelected === true}
        />
        {isSelecting && <SelectionMark isSelected={isSelected} />}
      </AppPressable>
      <AlertBell item={item} onPress={() => onToggleAlerts(item)} />
    </SwipeableRow>
  );
});
