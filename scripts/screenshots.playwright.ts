// Regenerates docs/screenshots/ from the preview, on reproducible sample data.
import { test, type Page } from '@playwright/test';
import { seedSampleProject } from '../dev/seed-sample-project';
import { fillField, openPreview, pressButton } from '../e2e/preview';

const WEDNESDAY = '2027-01-06T14:50:00';
const TRANSITION_DURATION_MS = 400;

test.use({ deviceScaleFactor: 2 });

test.beforeEach(async ({ page }) => {
  await openPreview(page, WEDNESDAY, (database) => {
    seedSampleProject(database, { now: WEDNESDAY, pastWeekCount: 13, entriesPerSlot: 2, seed: 1 });
  });
  await pressButton(page, /^Harbour Café/);
});

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

test('dashboard', async ({ page }) => {
  await saveScreenshot(page, 'dashboard');
});

test('chart', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByText('Days off this week').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'chart');
});

test('day totals', async ({ page }) => {
  await pressButton(page, 'Enter day totals');
  await fillField(page, 'Sales total', '1420.50');
  await fillField(page, 'Customers total', '104');
  await saveScreenshot(page, 'day-totals');
});

test('trends', async ({ page }) => {
  await pressButton(page, 'History');
  await page.getByRole('radio', { name: 'Trends' }).click();
  await saveScreenshot(page, 'trends');
});
