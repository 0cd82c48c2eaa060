import { useState, type ReactElement } from 'react';
import { getHeaderRow } from '../../domain/import/columns/layout';
import { isOwnSpreadsheet } from '../../domain/import/households/own-spreadsheet';
import { formatCount } from '../../domain/text-format';
import { ActionRow } from '../../ui/ActionRow';
import { Banner } from '../../ui/Banner';
import { RowGroup } from '../../ui/Card';
import { SwitchRow } from '../../ui/form/SwitchRow';
import { ColumnsIcon, TableIcon } from '../../ui/icons';
import { ChoiceSheet } from './ChoiceSheet';
import { describeUsedColumns } from './import-texts';
import type { Review } from './use-import-review';

interface PreviewOptionsProps {
  review: Review;
  onShowColumns: () => void;
  onShowSkippedRows: () => void;
}

export function PreviewOptions({
  review,
  onShowColumns,
  onShowSkippedRows,
}: PreviewOptionsProps): ReactElement {
  const { sheets, sheet, layout } = review.guestList;
  const { emptyHouseholdRule, skippedRows } = review.preview;
  const [isChoosingSheet, setIsChoosingSheet] = useState(false);
  const canMapColumns = !isOwnSpreadsheet(getHeaderRow(sheet, layout.headerIndex));
  const hasOptions = sheets.length > 1 || canMapColumns || emptyHouseholdRule !== null;

  return (
    <>
      {hasOptions && (
        <RowGroup>
          {sheets.length > 1 && (
            <ActionRow
              icon={TableIcon}
              title="Sheet"
              subtitle={`${sheet.name} · one of ${formatCount(sheets.length, 'sheet')}`}
              onPress={() => setIsChoosingSheet(true)}
            />
          )}
          {canMapColumns && (
            <ActionRow
              icon={ColumnsIcon}
              title="Columns"
              subtitle={describeUsedColumns(sheet, layout)}
              onPress={onShowColumns}
            />
          )}
          {emptyHouseholdRule !== null && (
            <SwitchRow
              title="Same household as above"
              subtitle={
                emptyHouseholdRule === 'sameAsAbove'
                  ? 'A guest with an empty household cell joins the row above'
                  : 'A guest with an empty household cell is invited alone'
              }
              value={emptyHouseholdRule === 'sameAsAbove'}
              onChange={(isOn) =>
                review.setLayout({ ...layout, emptyHouseholdRule: isOn ? 'sameAsAbove' : 'alone' })
              }
            />
          )}
        </RowGroup>
      )}
      {skippedRows.length > 0 && (
        <Banner
          tone="warning"
          text={`${formatCount(skippedRows.length, 'row was', 'rows were')} left out`}
          action={{ label: 'See why', onPress: onShowSkippedRows }}
        />
      )}
      {isChoosingSheet && (
        <ChoiceSheet
          title="Which sheet?"
          choices={sheets.map((value) => ({
            value,
            label: `${value.name} · ${formatCount(value.rows.length, 'row')}`,
          }))}
          selectedValue={sheet}
          onChange={review.setSheet}
          onClose={() => setIsChoosingSheet(false)}
        />
      )}
    </>
  );
}
