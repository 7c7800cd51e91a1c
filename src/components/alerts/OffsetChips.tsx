import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useToast } from '../../contexts';
import {
  formatOffset,
  formatShortOffset,
  MAX_OFFSET_COUNT,
  sortOffsets,
  toggleOffset,
} from '../../utils';
import { Chip, ChipGroup } from '../common';
import { OffsetSheet } from './OffsetSheet';

const LIMIT_MESSAGE = `You can have up to ${MAX_OFFSET_COUNT} reminders. Remove one first.`;

interface OffsetChipsProps {
  offsetsMinutes: number[];
  /** With suggestions, each chip is an abbreviated checkbox. Without, each is a remove button. */
  suggestedOffsetsMinutes?: number[];
  isMuted?: boolean;
  onChange: (offsetsMinutes: number[]) => void;
}

export function OffsetChips({
  offsetsMinutes,
  suggestedOffsetsMinutes,
  isMuted,
  onChange,
}: OffsetChipsProps) {
  const { showToast } = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isAtLimit = offsetsMinutes.length >= MAX_OFFSET_COUNT;

  function handleToggle(offset: number) {
    if (isAtLimit && !offsetsMinutes.includes(offset)) {
      showToast({ message: LIMIT_MESSAGE });
    } else {
      onChange(toggleOffset(offsetsMinutes, offset));
    }
  }

  function handleAddPress() {
    if (isAtLimit) {
      showToast({ message: LIMIT_MESSAGE });
    } else {
      setIsSheetVisible(true);
    }
  }

  function handleAdd(offset: number) {
    setIsSheetVisible(false);
    handleToggle(offset);
  }

  const chips = suggestedOffsetsMinutes
    ? sortOffsets([...offsetsMinutes, ...suggestedOffsetsMinutes]).map(
        offset => (
          <Chip
            key={offset}
            role="checkbox"
            label={formatShortOffset(offset)}
            accessibilityLabel={`${formatOffset(offset)} before the end`}
            isSelected={offsetsMinutes.includes(offset)}
            isMuted={isMuted}
            onPress={() => handleToggle(offset)}
          />
        ),
      )
    : offsetsMinutes.map(offset => (
        <Chip
          key={offset}
          label={formatOffset(offset)}
          accessibilityLabel={`Remove ${formatOffset(offset)}`}
          trailingIcon={X}
          isSelected
          isMuted={isMuted}
          onPress={() => handleToggle(offset)}
        />
      ));

  return (
    <>
      <ChipGroup label="Reminders">
        {chips}
        <Chip
          icon={Plus}
          accessibilityLabel="Add a reminder"
          isMuted={isMuted}
          onPress={handleAddPress}
        />
      </ChipGroup>
      <OffsetSheet
        isVisible={isSheetVisible}
        offsetsMinutes={offsetsMinutes}
        onAdd={handleAdd}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
