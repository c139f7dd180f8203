import type { Page } from '@playwright/test';
import { createSqlJsDatabase, openSqlJsConnection } from '../dev/sql-js-database';
import type { Database } from '../src/database/database';
import { connectDatabase } from '../src/services/connect-database';

/** Sets the browser's clock to a wall-clock time in Los Angeles in winter. */
export async function setTime(page: Page, now: string) {
  await page.clock.setFixedTime(`${now}-08:00`);
}

/** Opens the preview at `now`, on a database that `seed` fills through the app's services. */
export async function openPreview(page: Page, now: string, seed?: (database: Database) => void) {
  await setTime(page, now);
  if (seed) await storeDatabase(page, seed);
  await page.goto('/');
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Ignores the screens beneath the top one, which stay in the DOM. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Writes a database where dev/load-browser-database.ts reads it: idb-keyval's default store. */
export async function storeDatabase(page: Page, seed: (database: Database) => void) {
  const connection = await openSqlJsConnection();
  seed(connectDatabase(() => createSqlJsDatabase(connection)));
  const bytes = connection.export();

  await page.route('/seed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.route('/seed.db', (route) => route.fulfill({ body: Buffer.from(bytes) }));
  await page.goto('/seed');
  await page.evaluate(async () => {
    const contents = await (await fetch('/seed.db')).bytes();
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () =>
      request.result.createObjectStore('keyval').put(contents, 'database');
    await new Promise((resolve) => (request.onsuccess = resolve));
  });
}
