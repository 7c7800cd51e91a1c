import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import { useServices } from '../../contexts';
import { useRegionalSettings } from '../../hooks/data';
import { formatTimeOfDay } from '../../utils';
import { ErrorMessage, Tile, TileRow } from '../common';

const PICKER_TITLES = {
  quietStart: 'Quiet hours start',
  quietEnd: 'Quiet hours end',
};

/** Both times are "HH:MM". */
interface QuietHours {
  quietStart: string;
  quietEnd: string;
}

interface QuietHoursFieldsProps {
  quietHours: QuietHours;
  onChange: (quietHours: QuietHours) => void;
}

export function QuietHoursFields({
  quietHours,
  onChange,
}: QuietHoursFieldsProps) {
  const { TimePicker } = useServices().adapters;
  const regionalSettings = useRegionalSettings();
  // Android's picker is a system dialog, not a `ModalOverlay`.
  const isScreenFocused = useIsFocused();
  const [editedField, setEditedField] = useState<keyof QuietHours | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  function openPicker(field: keyof QuietHours) {
    setErrorMessage(undefined);
    setEditedField(field);
  }

  function handleConfirm(nextQuietHours: QuietHours) {
    setEditedField(null);
    if (nextQuietHours.quietStart === nextQuietHours.quietEnd) {
      setErrorMessage('Quiet hours must start and end at different times.');
    } else {
      onChange(nextQuietHours);
    }
  }

  return (
    <View style={styles.fields}>
      <TileRow minTileWidths={[100, 100]}>
        <Tile
          label="From"
          value={formatTimeOfDay(quietHours.quietStart, regionalSettings)}
          onPress={() => openPicker('quietStart')}
        />
        <Tile
          label="Until"
          value={formatTimeOfDay(quietHours.quietEnd, regionalSettings)}
          onPress={() => openPicker('quietEnd')}
        />
      </TileRow>
      <ErrorMessage message={errorMessage} />
      {editedField && isScreenFocused && (
        <TimePicker
          title={PICKER_TITLES[editedField]}
          initialTime={quietHours[editedField]}
          onConfirm={time =>
            handleConfirm({ ...quietHours, [editedField]: time })
          }
          onCancel={() => setEditedField(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, padding: spacing.cardInset, paddingTop: 2 },
});
