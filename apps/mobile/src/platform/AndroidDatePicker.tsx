import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../services/date-picker';
import { fromPickerDate, toPickerDates } from './picker-date';

/**
 * The system's dialog, opened once. The library's component reopens it whenever a callback prop
 * changes, which discards the selected day.
 */
export function AndroidDatePicker(props: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(fromPickerDate(date)));
  const cancelPicker = useEffectEvent(() => props.onCancel());
  const getPickerDates = useEffectEvent(() => toPickerDates(props.initialDate, props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerDates(),
      mode: 'date',
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}
