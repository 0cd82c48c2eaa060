import { colToLetter } from 'hucre/xlsx';
import { useState, type ReactElement } from 'react';
import { HEADER_SEARCH_ROW_COUNT } from '../../domain/import/columns/find-header';
import {
  getDataRows,
  getHeaderRow,
  setColumnRole,
  type ColumnRole,
  type Layout,
} from '../../domain/import/columns/layout';
import { mapColumns } from '../../domain/import/columns/map-columns';
import {
  getCell,
  getColumnValues,
  getFilledCells,
  type Sheet,
} from '../../domain/import/sheets/sheet';
import { formatCount } from '../../domain/text-format';
import { ActionRow } from '../../ui/ActionRow';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { ChevronDownIcon, TableIcon } from '../../ui/icons';
import { CardList } from '../../ui/layout/CardList';
import { Screen } from '../../ui/layout/Screen';
import { PageHeading } from '../../ui/PageHeading';
import { Row } from '../../ui/Row';
import { Touchable } from '../../ui/Touchable';
import { ChoiceSheet, type Choice } from './ChoiceSheet';
import { createExcerpt, ROLE_LABELS } from './import-texts';
import type { Review } from './use-import-review';

const SAMPLE_VALUE_COUNT = 2;
const ROLE_CHOICES = Object.entries(ROLE_LABELS).map(([role, label]) => ({
  value: role as ColumnRole,
  label,
}));

interface ColumnItem {
  id: string;
  index: number;
  title: string;
  sample: string;
  role: ColumnRole;
}

function listFilledColumns(sheet: Sheet, { headerIndex, roles }: Layout): ColumnItem[] {
  const dataRows = getDataRows(sheet, headerIndex);
  const columns = roles.map((role, index) => ({
    id: String(index),
    index,
    title:
      createExcerpt([getCell(getHeaderRow(sheet, headerIndex), index)]) ||
      `Column ${colToLetter(index)}`,
    sample: createExcerpt(getColumnValues(dataRows, index).slice(0, SAMPLE_VALUE_COUNT)),
    role,
  }));
  return columns.filter(({ sample }) => sample !== '');
}

function listHeaderChoices(sheet: Sheet): Choice<number | null>[] {
  const rowChoices = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, index) => ({
    value: index,
    label: `Row ${row.rowNumber}: ${createExcerpt(getFilledCells(row))}`,
  }));
  return [{ value: null, label: 'There are no headings' }, ...rowChoices];
}

interface ColumnsStepProps {
  review: Review;
  onDone: () => void;
}

export function ColumnsStep({ review, onDone }: ColumnsStepProps): ReactElement {
  const { sheet, layout } = review.guestList;
  const [editedColumn, setEditedColumn] = useState<ColumnItem | null>(null);
  const [isChoosingHeader, setIsChoosingHeader] = useState(false);
  const headerRow = getHeaderRow(sheet, layout.headerIndex);
  const householdCount = review.items.length;
  const doneLabel =
    householdCount === 0 ? 'Done' : `Show ${formatCount(householdCount, 'household')}`;

  return (
    <Screen footer={<Button label={doneLabel} onPress={onDone} />}>
      <CardList
        items={listFilledColumns(sheet, layout)}
        header={
          <>
            <PageHeading title="Columns" subtitle="Tap one to change how it’s used." />
            <RowGroup>
              <ActionRow
                icon={TableIcon}
                title="Column headings"
                subtitle={headerRow ? `Row ${headerRow.rowNumber}` : 'None'}
                onPress={() => setIsChoosingHeader(true)}
              />
            </RowGroup>
          </>
        }
        renderRow={(column) => (
          <Touchable onPress={() => setEditedColumn(column)}>
            <Row
              title={column.title}
              subtitle={column.sample}
              trailing={
                <Chip
                  label={ROLE_LABELS[column.role]}
                  tone={column.role === 'ignored' ? 'neutral' : 'success'}
                />
              }
              accessory={<Icon icon={ChevronDownIcon} size={18} />}
            />
          </Touchable>
        )}
      />
      {editedColumn && (
        <ChoiceSheet
          title={editedColumn.title}
          choices={ROLE_CHOICES}
          selectedValue={editedColumn.role}
          onChange={(role) => review.setLayout(setColumnRole(layout, editedColumn.index, role))}
          onClose={() => setEditedColumn(null)}
        />
      )}
      {isChoosingHeader && (
        <ChoiceSheet
          title="Column headings"
          choices={listHeaderChoices(sheet)}
          selectedValue={layout.headerIndex}
          onChange={(headerIndex) =>
            review.setLayout({ ...layout, headerIndex, roles: mapColumns(sheet, headerIndex) })
          }
          onClose={() => setIsChoosingHeader(false)}
        />
      )}
    </Screen>
  );
}
