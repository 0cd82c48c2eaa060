import type { ReactElement } from 'react';
import { BottomSheet } from '../../ui/BottomSheet';
import { RadioOption } from '../../ui/form/RadioOption';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function ChoiceSheet<Value>({
  title,
  choices,
  selectedValue,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    onClose();
    if (value !== selectedValue) onChange(value);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      {choices.map(({ value, label }) => (
        <RadioOption
          key={label}
          label={label}
          isSelected={value === selectedValue}
          onSelect={() => selectValue(value)}
        />
      ))}
    </BottomSheet>
  );
}
