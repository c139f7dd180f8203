import { expect, test } from '@playwright/test';
import { seedEntry, seedProject } from '../test/builders';
import { fillField, getVisibleText, openPreview, pressButton } from './preview';

const TUESDAY = '2027-01-05T10:00:00';

/** Sends touch events, since a browser ends a mouse drag with a click. */
async function swipeLeft(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  for (let step = 1; step <= 6; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 1 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width - step * 30, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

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
