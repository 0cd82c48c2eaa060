import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { DatePickerProps } from '../services/date-picker';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { SPACING, useColors } from '../ui/theme';
import { fromPickerDate, toPickerDates } from './picker-date';

const CALENDAR_WIDTH_POINTS = 320;

/** The system's date picker, which has no buttons of its own, in a bottom sheet. */
export function IosDatePicker({
  title,
  initialDate,
  onConfirm,
  onCancel,
  ...range
}: DatePickerProps): ReactElement {
  const colors = useColors();
  const [date, setDate] = useState(initialDate);
  const contentWidth = useWindowDimensions().width - 2 * SPACING.screen;
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <DateTimePicker
        {...toPickerDates(date, range)}
        mode="date"
        display={contentWidth < CALENDAR_WIDTH_POINTS ? 'spinner' : 'inline'}
        accentColor={colors.primary}
        onValueChange={(_event, pickerDate) => setDate(fromPickerDate(pickerDate))}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(date)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
