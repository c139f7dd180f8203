import { expect, test } from '@playwright/test';
import { seedEntry, seedProject } from '../test/builders';
import { fillField, getVisibleText, openPreview, pressButton, setTime } from './preview';

test.beforeEach(async ({ page }) => {
  await openPreview(page, '2027-01-10T23:59:59', (database) => {
    const { statId } = seedProject(database, { stats: [{ quotaCents: 10_00 }] });
    seedEntry(database, statId, 12_00, '2027-01-05T09:00:00');
  });
  await pressButton(page, /^Cafe/);

  await setTime(page, '2027-01-11T00:00:00');
  await fillField(page, 'Sales quota', '20');
  await pressButton(page, 'Start week');
});

test('an open dashboard crosses the week boundary and paces the new quota', async ({ page }) => {
  await expect(getVisibleText(page, '4 more to stay on pace')).toBeVisible();
});

test('the finished week appears in History', async ({ page }) => {
  await pressButton(page, 'History');

  await expect(
    page.getByRole('button', { name: 'Jan 4 – Jan 10. Sales: 12 of 10, hit' }),
  ).toBeVisible();
});
