import { expect, test } from '@playwright/test';
import { seedEntry, seedProject } from '../test/builders';
import { fillField, getVisibleText, openPreview, pressButton, swipeLeft } from './preview';

const TUESDAY = '2027-01-05T10:00:00';

test('an owner creates a project, logs entries and reads the pace', async ({ page }) => {
  await openPreview(page, TUESDAY);
  await pressButton(page, 'New project');
  await fillField(page, 'Project name', 'Harbour Café');
  await fillField(page, 'Stat 1 name', 'Orders');
  await fillField(page, 'Stat 1 quota', '20');
  await pressButton(page, 'Save');

  await pressButton(page, 'Add to Orders');
  await fillField(page, 'Amount', '5');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add 1 to Orders');

  await expect(getVisibleText(page, '2 more to stay on pace')).toBeVisible();
});

test('the preview keeps its data over a reload', async ({ page }) => {
  await openPreview(page, TUESDAY, (database) =>
    seedProject(database, { stats: [{ quotaCents: 10_00 }] }),
  );
  await pressButton(page, /^Cafe/);
  await pressButton(page, 'Add 1 to Sales');
  await getVisibleText(page, '3 more to stay on pace').waitFor();

  await page.reload();

  await expect(getVisibleText(page, '3 more to stay on pace')).toBeVisible();
});

test('a swipe reveals the button that deletes an entry', async ({ page }) => {
  await openPreview(page, TUESDAY, (database) => {
    seedEntry(database, seedProject(database).statId, 7_00, '2027-01-05T09:00:00');
  });
  await pressButton(page, /^Cafe/);
  await pressButton(page, 'Sales: 7');

  await swipeLeft(page.getByRole('button', { name: /^7, Tue/ }));
  await pressButton(page, /^Delete 7/);

  await expect(getVisibleText(page, 'Nothing logged yet')).toBeVisible();
});
