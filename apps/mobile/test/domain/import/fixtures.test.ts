import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { FIXTURE_DIRECTORY, previewFile, readFixture } from '../../support/guest-lists';

const fileNames = readdirSync(FIXTURE_DIRECTORY).filter((name) => /\.(csv|txt|xlsx)$/.test(name));

test.each(fileNames)('%s gives its expected households', async (fileName) => {
  const expectedPath = path.join(FIXTURE_DIRECTORY, `${path.parse(fileName).name}.expected.json`);
  const expected = JSON.parse(readFileSync(expectedPath, 'utf8'));

  const { households } = await previewFile(readFixture(fileName));

  expect(households).toMatchObject(expected.households);
});
