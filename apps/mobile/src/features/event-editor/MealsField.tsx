import { LIMITS } from '@rsvp/contract';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { generateId } from '../../domain/identifiers';
import { formatNumber } from '../../domain/text-format';
import { getMealCount } from '../../domain/totals';
import { useServices } from '../../services/services-context';
import {
  TextListField,
  type ErrorsByRowId,
  type TextListHandle,
} from '../../ui/form/TextListField';
import { IconButton } from '../../ui/IconButton';
import { ChevronDownIcon, ChevronUpIcon, EyeIcon, EyeOffIcon } from '../../ui/icons';
import { SplitLine } from '../../ui/layout/SplitLine';
import { useLayoutAnimation } from '../../ui/motion';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { useHasEvent, useTotals } from '../session/session-context';
import { createMealRow, type MealRow } from './event-form-values';

const USED_MEAL_HINT = 'A meal that guests have chosen can be renamed or hidden, but not deleted.';

interface MealsFieldProps {
  ref: Ref<TextListHandle>;
  rows: MealRow[];
  onChange: (rows: MealRow[]) => void;
  usedMealIds: ReadonlySet<string>;
  errors: ErrorsByRowId | undefined;
}

export function MealsField({ usedMealIds, ...listProps }: MealsFieldProps): ReactElement {
  const { rows, onChange } = listProps;
  const { getRandomBytes } = useServices();
  const hasEvent = useHasEvent();
  const totals = useTotals();
  const animateNextLayout = useLayoutAnimation();
  const [isReordering, setIsReordering] = useState(false);

  function moveRow(movedRow: MealRow, targetIndex: number): void {
    const otherRows = rows.filter((row) => row !== movedRow);
    animateNextLayout();
    onChange([...otherRows.slice(0, targetIndex), movedRow, ...otherRows.slice(targetIndex)]);
  }

  function toggleHidden(toggledRow: MealRow): void {
    onChange(rows.map((row) => (row === toggledRow ? { ...row, hidden: !row.hidden } : row)));
  }

  function renderMoveButtons(row: MealRow, index: number): ReactNode {
    return (
      <>
        <IconButton
          icon={ChevronUpIcon}
          variant="plain"
          accessibilityLabel={`Move ${row.text} up`}
          isDisabled={index === 0}
          onPress={() => moveRow(row, index - 1)}
        />
        <IconButton
          icon={ChevronDownIcon}
          variant="plain"
          accessibilityLabel={`Move ${row.text} down`}
          isDisabled={index === rows.length - 1}
          onPress={() => moveRow(row, index + 1)}
        />
      </>
    );
  }

  function renderVisibilityButton(row: MealRow): ReactNode {
    if (!hasEvent) return null;
    const count = getMealCount(totals, row.id);
    const captionLines = [row.hidden && 'Hidden', count > 0 && `${formatNumber(count)} chose this`];
    return (
      <>
        <Text variant="caption" color="textSecondary" align="right" maxFontSizeMultiplier={1.2}>
          {captionLines.filter(Boolean).join('\n')}
        </Text>
        <IconButton
          icon={row.hidden ? EyeOffIcon : EyeIcon}
          variant="plain"
          accessibilityLabel={`${row.hidden ? 'Show' : 'Hide'} ${row.text}`}
          onPress={() => toggleHidden(row)}
        />
      </>
    );
  }

  const labelAccessory = (
    <SplitLine>
      <Text variant="caption" color="textSecondary">
        {rows.length} of {LIMITS.mealCount}
      </Text>
      {rows.length > 1 && (
        <TextButton
          label={isReordering ? 'Done' : 'Reorder'}
          onPress={() => setIsReordering(!isReordering)}
        />
      )}
    </SplitLine>
  );

  return (
    <TextListField
      {...listProps}
      label="Meal choices"
      labelAccessory={labelAccessory}
      hint={usedMealIds.size > 0 ? USED_MEAL_HINT : undefined}
      rowLabel="Meal"
      addLabel="Add a meal"
      inputProps={{ placeholder: 'Braised beef, for example' }}
      maxRowCount={LIMITS.mealCount}
      createRow={() => createMealRow(generateId(getRandomBytes))}
      renderAccessory={isReordering ? renderMoveButtons : renderVisibilityButton}
      isRowRemovable={(row) => !isReordering && !usedMealIds.has(row.id)}
      isRowMuted={(row) => row.hidden}
    />
  );
}
