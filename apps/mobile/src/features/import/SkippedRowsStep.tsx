import type { ReactElement } from 'react';
import { SKIP_REASONS, type SkippedRow } from '../../domain/import/households/skipped-row';
import { formatCount, formatNumber } from '../../domain/text-format';
import { CardList } from '../../ui/layout/CardList';
import { Screen } from '../../ui/layout/Screen';
import { PageHeading } from '../../ui/PageHeading';
import { Row } from '../../ui/Row';
import { createExcerpt } from './import-texts';

function getRowTitle({ rowNumber, text }: SkippedRow): string {
  const rowLabel = `Row ${formatNumber(rowNumber)}`;
  return text === '' ? rowLabel : `${rowLabel} · ${createExcerpt([text])}`;
}

export function SkippedRowsStep({ skippedRows }: { skippedRows: SkippedRow[] }): ReactElement {
  return (
    <Screen>
      <CardList
        items={skippedRows.map((row, index) => ({ ...row, id: String(index) }))}
        header={
          <PageHeading
            title={`${formatCount(skippedRows.length, 'row')} left out`}
            subtitle="If you spot a guest here, you can add them by hand after the import."
          />
        }
        renderRow={(row) => <Row title={getRowTitle(row)} subtitle={SKIP_REASONS[row.reason]} />}
      />
    </Screen>
  );
}
