// Times the daily screens in the preview, from a tap to the frame that shows its result.
import { test, type Browser, type Locator, type Page } from '@playwright/test';
import { seedSampleProject } from '../dev/seed-sample-project';
import { storeDatabase } from '../e2e/preview';
import { convertToTimeZone } from '../src/domain/time-zone';
import { calculateMedian } from './calculate-median';

const CPU_SLOWDOWN = 4;
const ROUND_COUNT = 15;
/** 100 entries a week. */
const ENTRIES_PER_SLOT = 5;
const IDLE_DURATION_MS = 700;

type Timings = Record<string, number>;

test('screen timings with one and ten years of data', async ({ browser, timezoneId }) => {
  test.slow();
  const now = convertToTimeZone(new Date(), timezoneId ?? 'UTC');
  const oneYearPage = await openSampleProject(browser, now, 52);
  const tenYearPage = await openSampleProject(browser, now, 520);

  // The rounds alternate, so that a change in machine load affects both alike.
  const oneYearRounds: Timings[] = [];
  const tenYearRounds: Timings[] = [];
  for (let round = 0; round < ROUND_COUNT; round++) {
    oneYearRounds.push(await measureRound(oneYearPage));
    tenYearRounds.push(await measureRound(tenYearPage));
  }

  const rows = Object.keys(oneYearRounds[0] ?? {}).map((action) => {
    const oneYearMs = calculateMedian(oneYearRounds.map((timings) => timings[action] ?? NaN));
    const tenYearsMs = calculateMedian(tenYearRounds.map((timings) => timings[action] ?? NaN));
    return { action, oneYearMs, tenYearsMs, ratio: Number((tenYearsMs / oneYearMs).toFixed(2)) };
  });
  console.table(rows);
});

/** Uses the real clock, since Playwright's also replaces the timers that are being measured. */
async function openSampleProject(
  browser: Browser,
  now: string,
  pastWeekCount: number,
): Promise<Page> {
  const page = await browser.newPage();
  await storeDatabase(page, (database) => {
    seedSampleProject(database, { now, pastWeekCount, entriesPerSlot: ENTRIES_PER_SLOT, seed: 1 });
  });
  await page.goto('/');
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
  return page;
}

async function measureRound(page: Page): Promise<Timings> {
  const getButton = (name: string | RegExp): Locator => page.getByRole('button', { name });
  const dashboardMs = await measureTap(getButton(/^Harbour Café/), 'Chart of running totals');

  const label = await getButton(/^Reviews:/).getAttribute('aria-label');
  const nextLabel = String(label).replace(/\d+/, (total) => String(Number(total) + 1));
  const timings = {
    'Open the dashboard': dashboardMs,
    '+1 to the new total': await measureTap(getButton('Add 1 to Reviews'), nextLabel),
    'Open History': await measureTap(getButton('History'), ' – '),
    'Open Trends': await measureTap(page.getByRole('radio', { name: 'Trends' }), 'Chart of weekly'),
  };

  await page.goBack();
  await page.goBack();
  return timings;
}

/** Returns the milliseconds until an element whose label contains `expectedLabel` is painted. */
async function measureTap(control: Locator, expectedLabel: string): Promise<number> {
  await control.click({ trial: true });
  await control.page().waitForTimeout(IDLE_DURATION_MS);
  return control.evaluate(async (element: HTMLElement, label) => {
    const startMs = performance.now();
    element.click();
    do await new Promise(requestAnimationFrame);
    while (!document.querySelector(`[aria-label*="${label}"]`));
    // A timeout that is set in an animation frame runs after that frame is painted.
    await new Promise((resolve) => setTimeout(resolve));
    return Math.round(performance.now() - startMs);
  }, expectedLabel);
}
