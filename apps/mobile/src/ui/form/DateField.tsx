import { formatCalendarDate, type CalendarDate, type CalendarDateRange } from '@rsvp/contract';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../services/services-context';
import { Icon } from '../Icon';
import { CalendarIcon } from '../icons';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './input-styles';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  /** The date that the picker starts on while `value` is null. It lies within `range`. */
  defaultDate: CalendarDate;
  range: CalendarDateRange;
  onChange: (date: CalendarDate) => void;
}

export function DateField({
  value,
  defaultDate,
  range,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const styles = useInputStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText =
    value === null
      ? 'Choose a date'
      : `${formatCalendarDate(value, 'weekday')} ${formatCalendarDate(value)}`;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(date: CalendarDate): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${valueText}`}
        onPress={openPicker}
        style={[styles.box, styles.padded, fieldProps.error !== undefined && styles.invalid]}
      >
        <Text color={value === null ? 'textSecondary' : 'text'} style={styles.value}>
          {valueText}
        </Text>
        <Icon icon={CalendarIcon} />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          title={fieldProps.label}
          initialDate={value ?? defaultDate}
          {...range}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
