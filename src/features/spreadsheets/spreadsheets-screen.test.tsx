import { createTestDatabase, EN_US, seedEntry, seedProject } from '../../../test/builders';
import { listWeeklyTotals } from '../../../test/csv';
import { openCsvFile, openSpreadsheets } from '../../../test/csv-screens';
import { goBack, pressButton, renderApp } from '../../../test/render-app';

const STATS = [{ kind: 'money', decimals: 2 }];

let database;
let projectId;

beforeEach(async () => {
  database = await createTestDatabase();
  const project = seedProject(database, { name: 'Harbour Café / Bar', stats: STATS });
  projectId = project.projectId;
  seedEntry(database, project.statId, 1250_50, '2027-01-03T10:00:00');
  seedEntry(database, project.statId, -12_25, '2027-01-04T10:00:00');
});

async function shareExport(buttonName, languageTag = 'en-US') {
  const app = await renderApp(database, '2027-01-05T10:00:00', {
    getLocale: () => ({ ...EN_US, languageTag }),
  });
  await openSpreadsheets(projectId);
  await pressButton(buttonName);
  await app.answerDialog('Share');
  return { app, file: app.shareSheet.shareFile.mock.lastCall[0] };
}

it.each([
  [/^Daily totals/, 'harbour-cafe-bar-daily-totals-20270105-1000'],
  [/^Weekly totals/, 'harbour-cafe-bar-weekly-totals-20270105-1000'],
  [/^Entries/, 'harbour-cafe-bar-entries-20270105-1000'],
])('shares %s as %s.csv', async (buttonName, baseName) => {
  const { file } = await shareExport(buttonName);

  expect(file).toMatchObject({ baseName, extension: 'csv' });
});

describe.each([
  ['en-US', '2027-01-03,1250.50'],
  ['de-DE', '2027-01-03;1250,50'],
])('in %s', (languageTag, firstRow) => {
  it(`writes a row as ${firstRow}`, async () => {
    const { file } = await shareExport(/^Daily totals/, languageTag);

    expect(file.text.split('\r\n')[1]).toBe(firstRow);
  });

  it('carries the weekly totals to a duplicate of the project', async () => {
    const duplicate = seedProject(database, { stats: STATS });
    const { app, file } = await shareExport(/^Daily totals/, languageTag);
    await goBack();

    await openCsvFile(app, duplicate.projectId, file.text);
    await pressButton('Preview');
    await pressButton('Import');

    expect(listWeeklyTotals(database, duplicate.statId)).toEqual([
      { startsAt: '2026-12-28T00:00:00', totalCents: 1250_50 },
      { startsAt: '2027-01-04T00:00:00', totalCents: -12_25 },
    ]);
  });
});
