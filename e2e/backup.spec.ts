import { expect, test } from '@playwright/test';
import { seedEntry, seedProject } from '../test/builders';
import { getVisibleText, openPreview, pressButton } from './preview';

const TUESDAY = '2027-01-05T10:00:00';

test('an exported file brings back a deleted project', async ({ page }) => {
  await openPreview(page, TUESDAY, (database) => {
    const { statId } = seedProject(database, { name: 'Café', stats: [{ quotaCents: 10_00 }] });
    seedEntry(database, statId, 4_00, TUESDAY);
  });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Export to file');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);
  await pressButton(page, 'Yes');
  await page.goBack();
  await pressButton(page, /^Café/);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Delete project');
  await pressButton(page, 'Delete');

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Import from file'),
  ]);
  await fileChooser.setFiles(await download.path());
  await pressButton(page, 'Replace');
  await pressButton(page, 'OK');

  await expect(getVisibleText(page, '4 / 10')).toBeVisible();
});
