import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DatePickerProps } from '../services/date-picker';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { useColors } from '../ui/theme';
import { fromPickerDate, toPickerDates } from './picker-date';

/** The system's calendar view, which has no buttons of its own, in a bottom sheet. */
export function IosDatePicker({
  title,
  initialDate,
  onConfirm,
  onCancel,
  ...range
}: DatePickerProps): ReactElement {
  const colors = useColors();
  const [date, setDate] = useState(initialDate);
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <DateTimePicker
        {...toPickerDates(date, range)}
        mode="date"
        display="inline"
        accentColor={colors.primary}
        onValueChange={(_event, pickerDate) => setDate(fromPickerDate(pickerDate))}
        style={styles.calendar}
      />
      <Button label="Done" onPress={() => onConfirm(date)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
