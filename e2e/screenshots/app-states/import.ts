import { join } from 'node:path';
import type { FileChooser, Page } from 'playwright-core';
import {
  createEvent,
  fillField,
  openTab,
  pressButton,
  pressDialogButton,
  waitForText,
} from '../../support/app-page';
import type { AppScenario } from '../app-scenario';

const FIXTURE_DIRECTORY = join(
  import.meta.dirname,
  '../../../apps/mobile/test/fixtures/guest-lists',
);
const WORKBOOK_PATH = join(FIXTURE_DIRECTORY, 'planner-second-sheet.xlsx');
const PASTED_LIST = `Family:
• Rui, Inês, Tomás and Leonor Almeida
• Ingrid Berg + 1
• Colm & Aiko Ravensmere
• The Silvas
• 山田 花子 & 山田 太郎
• Maximiliana Theodora Featherstonehaugh-Cholmondeley von Hohenzollern`;

function createCsvFile(name: string, text: string) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
}

async function chooseFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose a(nother)? file/);
  await (await fileChooser).setFiles(file);
}

async function restartImport(page: Page) {
  await pressButton(page, 'Close');
  await pressDialogButton(page, 'Discard');
  await pressButton(page, /^Import/);
}

export const IMPORT: AppScenario = {
  name: 'import',
  async run({ page, captureState }) {
    await createEvent(page);
    await openTab(page, 'Guests');
    await pressButton(page, /^Import/);
    await captureState('import-source');
    await chooseFile(page, createCsvFile('guests.csv', '%PDF-1.7'));
    await waitForText(page, 'That file didn’t work');
    await captureState('import-error');
    await chooseFile(page, createCsvFile('budget.csv', 'Item,Cost\nVenue,2400\nFlowers,600'));
    await waitForText(page, 'No guests found');
    await captureState('import-no-guests');
    await pressButton(page, 'Start again');

    await chooseFile(page, WORKBOOK_PATH);
    await captureState('import-preview');
    await pressButton(page, /^Sheet/);
    await captureState('import-sheets');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'See why');
    await captureState('import-skipped-rows');
    await pressButton(page, 'Back');
    await pressButton(page, /^Columns/);
    await captureState('import-columns');
    await pressButton(page, /^Guest Names/);
    await captureState('import-column-role');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Show 6 households');
    await pressButton(page, 'Add 6 households');

    await pressButton(page, /^Import/);
    await chooseFile(page, WORKBOOK_PATH);
    await captureState('import-nothing-new');
    await pressButton(page, 'Close');
    await pressButton(page, /^Import/);
    await chooseFile(page, join(FIXTURE_DIRECTORY, 'french-household-first-row.csv'));
    await captureState('import-empty-household-switch');

    await restartImport(page);
    await pressButton(page, 'Paste a list');
    await captureState('import-paste');
    await fillField(page, 'Your list', `"${PASTED_LIST}`);
    await pressButton(page, 'Preview');
    await captureState('import-paste-error');
    await fillField(page, 'Your list', PASTED_LIST);
    await pressButton(page, 'Preview');
    await captureState('import-paste-preview');

    await restartImport(page);
    await chooseFile(page, createCsvFile('everyone.csv', 'Anna & Ben Weber\n'.repeat(1500)));
    await waitForText(page, 'Add 1,500 households');
    await captureState('import-1500-households');

    await restartImport(page);
    // A read that never finishes keeps the reading state on screen.
    await page.evaluate('File.prototype.arrayBuffer = () => new Promise(() => {}); null');
    await chooseFile(page, WORKBOOK_PATH);
    await captureState('import-reading');
  },
};
