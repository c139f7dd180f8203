import { screen } from '@testing-library/react-native';
import { createTestDatabase, seedEntry, seedProject } from '../../../test/builders';
import { listStoredAmounts } from '../../../test/csv';
import { openCsvFile } from '../../../test/csv-screens';
import {
  fillField,
  pressButton,
  pressControl,
  pressRepeatedly,
  renderApp,
} from '../../../test/render-app';

const PLAIN_SHEET =
  'Date,Sales,Customers\n2026-12-30,980.00,28\n2027-01-04,1250.50,\nTotal,2230.50,28';
const PLAIN_SALES = [
  ['2026-12-30T00:00:00', '980.00'],
  ['2027-01-04T00:00:00', '1250.50'],
];

let app;
let database;
let projectId;
let statId;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ projectId, statId } = seedProject(database, {
    stats: [{ kind: 'money', decimals: 2 }, { name: 'Customers' }],
  }));
  app = await renderApp(database, '2027-01-05T10:00:00');
});

async function openPreview(text) {
  await openCsvFile(app, projectId, text);
  await pressButton('Preview');
}

async function selectOption(rowName, optionName) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

describe('picking a file', () => {
  it.each([
    ['a workbook', Uint8Array.of(0x50, 0x4b, 0x03, 0x04, 0xa7, 0xff)],
    ['UTF-16 without a BOM', Buffer.from(PLAIN_SHEET, 'utf16le')],
  ])('says how to save %s', async (_description, bytes) => {
    await openCsvFile(app, projectId, bytes);

    expect(app.dialogs.getOpenDialog().message).toContain('save it as “CSV UTF-8”');
  });

  it('refuses a file over 25 MB without reading it', async () => {
    const readBytes = jest.fn();

    await openCsvFile(app, projectId, '', { sizeBytes: 25_000_001, readBytes });

    expect(app.dialogs.getOpenDialog().message).toContain('larger than 25 MB');
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('mapping', () => {
  it('asks for a column if none is named like a stat', async () => {
    await openPreview('Date,Gross\n2027-01-04,5');

    expect(screen.getByText('Choose a column for at least one stat')).toBeVisible();
  });

  it('counts a column of text', async () => {
    await openCsvFile(app, projectId, 'Date,Name\n2027-01-04,#1\n2027-01-04,#1\n2027-01-04,#2');

    await selectOption(/^Customers column/, 'Name');
    await pressButton('Preview');

    expect(screen.getByLabelText('Customers total: 2')).toBeVisible();
  });

  it('finds a filter value among thousands', async () => {
    const rows = Array.from({ length: 3000 }, (_, index) => `2027-01-04,${index},Till ${index}`);
    await openCsvFile(app, projectId, `Date,Sales,Device\n${rows.reverse().join('\n')}`);

    await selectOption('Sales rows: All rows', 'Device');
    await pressButton(/^Sales rows have the value/);
    await fillField('Search', 'till 2');
    await pressControl('radio', 'Till 2');
    await pressButton('Preview');

    expect(screen.getByLabelText('Sales total: $2.00')).toBeVisible();
  });

  it('asks for a date order that the column leaves open', async () => {
    await openPreview('Date,Sales\n2/1/2026,5');

    await app.answerDialog('Month first: Feb 1, 2026');

    expect(screen.getByRole('heading', { name: 'Feb 1, 2026' })).toBeVisible();
  });

  it('asks for a decimal mark that the column leaves open', async () => {
    await openPreview('Date;Sales\n2027-01-04;1.234');

    await app.answerDialog('Decimal comma: 1234');

    expect(screen.getByLabelText('Sales total: $1,234.00')).toBeVisible();
  });
});

describe('the preview', () => {
  it('totals a plain sheet without any mapping', async () => {
    await openPreview(PLAIN_SHEET);

    expect(screen.getByText('Dec 30, 2026 – Jan 4, 2027')).toBeVisible();
    expect(screen.getByLabelText('Sales total: $2,230.50')).toBeVisible();
    expect(screen.getByLabelText('Customers total: 28')).toBeVisible();
  });

  it('shows a blank cell of the first rows as nothing', async () => {
    await openPreview(PLAIN_SHEET);

    expect(screen.getByLabelText('Customers in row 3: Nothing')).toBeVisible();
  });

  it('lists a skipped row with its number and reason', async () => {
    await openPreview(PLAIN_SHEET);

    expect(screen.getByText('Row 4').parent).toHaveTextContent('Row 4Is a total of other rows');
  });

  it('says that amounts are rounded', async () => {
    await openPreview('Date,Sales\n2027-01-04,0.125');

    expect(screen.getByText('1 amount is rounded to two decimals.')).toBeVisible();
  });

  it('includes a dated totals row on request', async () => {
    await openPreview('Date,Sales,Note\n2027-01-04,5,Daily total');

    await pressControl('radio', 'Include');

    expect(screen.getByLabelText('Sales total: $5.00')).toBeVisible();
  });

  it('offers no import if every row is skipped', async () => {
    await openPreview('Date,Sales\n2027-02-01,5');

    expect(screen.getByText('Nothing to import')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  it('writes nothing', async () => {
    await openPreview(PLAIN_SHEET);

    expect(listStoredAmounts(database, statId)).toEqual([]);
  });
});

describe('confirming', () => {
  it('imports once on a double tap and closes', async () => {
    await openPreview(PLAIN_SHEET);

    await pressRepeatedly('Import', 2);

    expect(app.dialogs.getOpenDialog().message).toContain('3 entries were saved');
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  it('writes a recovery backup of the earlier data', async () => {
    await openPreview(PLAIN_SHEET);

    await pressButton('Import');

    const backup = JSON.parse(await app.backupStore.readText('recovery-20270105-1000.json'));
    expect(backup.entries).toEqual([]);
  });

  it('imports nothing if the recovery backup fails and the owner cancels', async () => {
    await openPreview(PLAIN_SHEET);
    app.backupStore.setIsFull(true);

    await pressButton('Import');
    await app.answerDialog('Cancel');

    expect(listStoredAmounts(database, statId)).toEqual([]);
  });

  it('shows both totals of days with entries and preselects Keep', async () => {
    seedEntry(database, statId, 7_00, '2027-01-04T10:00:00');

    await openPreview(PLAIN_SHEET);

    expect(screen.getByText('$7.00 in the app, $1,250.50 in the file')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Keep' })).toBeChecked();
  });

  it('replaces entries if the owner chooses to', async () => {
    seedEntry(database, statId, 7_00, '2027-01-04T10:00:00');
    await openPreview(PLAIN_SHEET);

    await pressControl('radio', 'Replace');
    await pressButton('Import');

    expect(listStoredAmounts(database, statId)).toEqual(PLAIN_SALES);
  });
});

it('writes no recovery backup for an import that adds nothing', async () => {
  seedEntry(database, statId, 5_00, '2027-01-04T10:00:00');
  await openPreview('Date,Sales\n2027-01-04,5');

  await pressButton('Import');

  expect(app.backupStore.listFileNames()).toEqual(['backup-20270105-1000.json']);
});
