import { useState, type ReactElement } from 'react';
import type { DatePickerProps } from '../../src/services/date-picker';
import { Sheet } from './Sheet';

export function DatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(props.initialDate);
  return (
    <Sheet title={props.title} onConfirm={() => props.onConfirm(date)} onCancel={props.onCancel}>
      <input
        type="date"
        className="field"
        aria-label="Selected date"
        required
        min={props.minimumDate}
        max={props.maximumDate}
        value={date}
        onChange={(event) => setDate(event.target.value)}
      />
    </Sheet>
  );
}
