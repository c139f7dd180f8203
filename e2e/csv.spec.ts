import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { seedEntry, seedProject } from '../test/builders';
import { getVisibleText, openPreview, pressButton } from './preview';

const TUESDAY = '2027-01-05T10:00:00';
const STATS = [{ kind: 'money', decimals: 2 }];

test('an owner imports a till export and sees it on the dashboard', async ({ page }) => {
  await openPreview(page, TUESDAY, (database) => seedProject(database, { stats: STATS }));
  await pressButton(page, /^Cafe/);
  await pressButton(page, /^Import or export/);
  await pressButton(page, /^Import a spreadsheet/);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles('test/fixtures/till-export.csv');

  await pressButton(page, /^Sales column/);
  await page.getByRole('radio', { name: 'Net Sales' }).click();
  await pressButton(page, 'Preview');
  await pressButton(page, 'Import');
  await pressButton(page, 'OK');
  await page.goBack();

  await expect(getVisibleText(page, '$1,106.50').first()).toBeVisible();
});

test('an owner saves daily totals as a file', async ({ page }) => {
  await openPreview(page, TUESDAY, (database) => {
    seedEntry(database, seedProject(database, { stats: STATS }).statId, 1250_50, TUESDAY);
  });
  await pressButton(page, /^Cafe/);
  await pressButton(page, /^Import or export/);
  const download = page.waitForEvent('download');

  await pressButton(page, /^Daily totals/);
  await pressButton(page, 'Save to a folder');

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toBe('\uFEFFDate,Sales\r\n2027-01-05,1250.50\r\n');
});
