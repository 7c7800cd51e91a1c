import { useState } from 'react';
import { Button, Sheet } from '../../src/components/common';
import { colors, fonts, radii, spacing, textStyles } from '../../src/config';
import type { TimePickerProps } from '../../src/services';

const INPUT_STYLE = {
  padding: spacing.lg,
  border: 'none',
  borderRadius: radii.field,
  backgroundColor: colors.raised,
  color: colors.text,
  fontFamily: fonts.bold,
  fontSize: textStyles.keyFigure.fontSize,
};

export function BrowserTimePicker({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps) {
  const [time, setTime] = useState(initialTime);
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <input
        type="time"
        aria-label="Time"
        value={time}
        onChange={event => setTime(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button label="Done" isDisabled={!time} onPress={() => onConfirm(time)} />
    </Sheet>
  );
}
