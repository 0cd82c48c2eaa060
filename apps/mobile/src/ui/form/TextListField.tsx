import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { CircleMinusIcon, PlusIcon } from '../icons';
import { useLayoutAnimation } from '../motion';
import { SPACING } from '../theme';
import { Field, type FieldProps } from './Field';
import { FieldError } from './FieldError';
import { Input } from './Input';

export interface TextRow {
  id: string;
  text: string;
}

export type ErrorsByRowId = Record<string, string | undefined>;

export interface TextListHandle {
  focusFirstRow(): void;
}

interface TextListFieldProps<Row extends TextRow> extends Omit<FieldProps, 'error'> {
  ref?: Ref<TextListHandle>;
  rows: Row[];
  onChange: (rows: Row[]) => void;
  createRow: () => Row;
  maxRowCount: number;
  /** Names each input for screen readers: "Meal" gives "Meal 1", "Meal 2". */
  rowLabel: string;
  addLabel: string;
  errors?: ErrorsByRowId;
  inputProps?: TextInputProps;
  /** Stands after the row's Remove button. */
  renderAccessory?: (row: Row, index: number) => ReactNode;
  isRowRemovable?: (row: Row) => boolean;
  isRowMuted?: (row: Row) => boolean;
}

/** One or more text inputs. Return moves to the next row, and adds one after the last. */
export function TextListField<Row extends TextRow>({
  ref,
  rows,
  onChange,
  createRow,
  maxRowCount,
  rowLabel,
  addLabel,
  errors,
  inputProps,
  renderAccessory,
  isRowRemovable = () => true,
  isRowMuted,
  ...fieldProps
}: TextListFieldProps<Row>): ReactElement {
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const [addedRowId, setAddedRowId] = useState<string>();
  const animateNextLayout = useLayoutAnimation();
  const canAddRow = rows.length < maxRowCount;

  useImperativeHandle(ref, () => ({ focusFirstRow: () => inputsRef.current[0]?.focus() }));

  function addRow(): void {
    const row = createRow();
    setAddedRowId(row.id);
    onChange([...rows, row]);
  }

  function removeRow(rowId: string): void {
    animateNextLayout();
    onChange(rows.filter((row) => row.id !== rowId));
  }

  function setRowText(rowId: string, text: string): void {
    onChange(rows.map((row) => (row.id === rowId ? { ...row, text } : row)));
  }

  function focusNextRow(row: Row, index: number): void {
    if (index < rows.length - 1) inputsRef.current[index + 1]?.focus();
    else if (canAddRow && row.text.trim() !== '') addRow();
    else Keyboard.dismiss();
  }

  function renderRemoveButton(row: Row, index: number): ReactNode {
    if (rows.length === 1 || !isRowRemovable(row)) return null;
    return (
      <IconButton
        icon={CircleMinusIcon}
        variant="plain"
        accessibilityLabel={`Remove ${row.text.trim() || `${rowLabel} ${index + 1}`}`}
        onPress={() => removeRow(row.id)}
      />
    );
  }

  return (
    <Field {...fieldProps}>
      {rows.map((row, index) => (
        <View key={row.id} style={styles.row}>
          <Input
            ref={(input) => {
              inputsRef.current[index] = input;
            }}
            {...inputProps}
            placeholder={index === 0 ? inputProps?.placeholder : undefined}
            aria-label={`${rowLabel} ${index + 1}`}
            value={row.text}
            onChangeText={(text) => setRowText(row.id, text)}
            autoFocus={row.id === addedRowId}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => focusNextRow(row, index)}
            isInvalid={errors?.[row.id] !== undefined}
            isMuted={isRowMuted?.(row)}
            accessory={
              <>
                {renderRemoveButton(row, index)}
                {renderAccessory?.(row, index)}
              </>
            }
          />
          <FieldError message={errors?.[row.id]} />
        </View>
      ))}
      {canAddRow && (
        <Button label={addLabel} icon={PlusIcon} variant="secondary" isCompact onPress={addRow} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
});
