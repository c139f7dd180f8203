import { screen } from '@testing-library/react-native';
import { createTestDatabase, seedEntry, seedProject } from '../../../test/builders';
import {
  fillField,
  pressButton,
  pressControl,
  pressRepeatedly,
  renderDashboard,
} from '../../../test/render-app';
import { findEntry } from '../../database/entries';
import { listStats } from '../../database/stats';

const TUESDAY = '2027-01-05T10:00:00';

let database;
let projectId;
let salesEntry;
let app;

beforeEach(async () => {
  database = await createTestDatabase();
  const seeded = seedProject(database, { stats: [{ name: 'Sales' }, { name: 'Calls' }] });
  projectId = seeded.projectId;
  salesEntry = seedEntry(database, seeded.statId, 3_00, TUESDAY);
  app = await renderDashboard(database, TUESDAY);
  await pressButton('Edit');
});

async function addStat(statNumber, name) {
  await pressButton('Add stat');
  await fillField(`Stat ${statNumber} name`, name);
}

it('renames a stat and keeps its entries', async () => {
  await fillField('Stat 1 name', 'Orders');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Orders: 3' })).toBeVisible();
});

it('reopens with the saved values', async () => {
  await fillField('Stat 1 quota', '25');
  await pressButton('Save');

  await pressButton('Edit');

  expect(screen.getByLabelText('Stat 1 quota')).toHaveDisplayValue('25');
});

it('keeps typed text when the minute changes', async () => {
  await fillField('Project name', 'Bakery');

  await app.waitUntil('2027-01-05T10:01:00');

  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Bakery');
});

it('keeps the color of a reordered stat', async () => {
  await pressButton('Move Calls up');
  await pressButton('Save');

  expect(listStats(database, projectId)).toMatchObject([
    { name: 'Calls', color: '#B8480A' },
    { name: 'Sales', color: '#0B63C5' },
  ]);
});

it('previews the transition week of a new week start', async () => {
  await pressButton('Starts on: Monday');
  await pressControl('radio', 'Thursday');
  await pressButton('Starts at: 00:00');
  await pressControl('radio', '14:00');

  expect(screen.getByText(/changeover week runs Jan 11, 00:00 – Jan 14, 14:00/)).toBeVisible();
});

it('deletes a stat without entries without asking', async () => {
  await pressButton('Remove Calls');
  await pressButton('Save');

  expect(listStats(database, projectId)).toMatchObject([{ name: 'Sales' }]);
});

it('deletes a stat along with its entries', async () => {
  await pressButton('Remove Sales');
  await app.answerDialog('Delete with entries');
  await pressButton('Save');

  expect(findEntry(database, salesEntry.id)).toBeUndefined();
});

it('keeps a stat whose removal is cancelled', async () => {
  await pressButton('Remove Sales');
  await app.answerDialog('Cancel');

  expect(screen.getByLabelText('Stat 1 name')).toHaveDisplayValue('Sales');
});

it('opens one dialog on a double tap on Remove', async () => {
  await pressRepeatedly('Remove Sales', 2);
  await app.answerDialog('Archive');

  expect(app.dialogs.getOpenDialog()).toBeUndefined();
});

it('archives a renamed stat under its new name', async () => {
  await fillField('Stat 1 name', 'Old sales');
  await pressButton('Remove Old sales');
  await app.answerDialog('Archive');

  expect(screen.getByRole('button', { name: 'Restore Old sales' })).toBeVisible();
});

it('previews a pending transition week when reopened', async () => {
  await pressButton('Starts on: Monday');
  await pressControl('radio', 'Thursday');
  await pressButton('Save');

  await pressButton('Edit');

  expect(screen.getByText(/changeover week runs Jan 11 – Jan 13/)).toBeVisible();
});

it('saves a quota to the new week if a boundary passes while the editor is open', async () => {
  await app.resumeAt('2027-01-11T09:00:00');
  await fillField('Stat 1 quota', '200');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Sales: 0 of 200' })).toBeVisible();
});

describe('an archived stat', () => {
  beforeEach(async () => {
    await pressButton('Remove Sales');
    await app.answerDialog('Archive');
    await pressButton('Save');
  });

  it('leaves the dashboard', () => {
    expect(screen.queryByText('Sales')).toBeNull();
  });

  it('returns with its entries on Restore', async () => {
    await pressButton('Edit');
    await pressButton('Restore Sales');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Sales: 3' })).toBeVisible();
  });

  it('takes an unused color on Restore if its own is in use', async () => {
    await pressButton('Edit');
    await addStat(2, 'Tips');
    await pressButton('Restore Sales');
    await pressButton('Save');

    expect(listStats(database, projectId).map((stat) => stat.color)).toEqual([
      '#B8480A',
      '#0B63C5',
      '#0A7A62',
    ]);
  });

  it('cannot be restored beside 4 active stats', async () => {
    await pressButton('Edit');
    for (const statNumber of [2, 3, 4]) await addStat(statNumber, `Extra ${statNumber}`);

    await pressButton('Restore Sales');

    expect(screen.getByRole('alert')).toHaveTextContent('A project can have up to 4 stats');
  });
});

describe('Delete project', () => {
  it('returns to the empty list after confirmation', async () => {
    await pressButton('Delete project');
    await app.answerDialog('Delete');

    expect(screen.getByText('No projects yet')).toBeVisible();
  });

  it('does nothing on Cancel', async () => {
    await pressButton('Delete project');
    await app.answerDialog('Cancel');

    expect(findEntry(database, salesEntry.id)).toEqual(salesEntry);
  });
});

async function deleteProject() {
  await pressButton('Delete project');
  await app.answerDialog('Delete');
}

async function deleteStatWithEntries() {
  await pressButton('Remove Sales');
  await app.answerDialog('Delete with entries');
  await pressButton('Save');
}

describe.each([
  ['a project', deleteProject],
  ['a stat with entries', deleteStatWithEntries],
])('deleting %s', (_name, deleteData) => {
  it('first writes a recovery backup', async () => {
    await deleteData();

    const { entries } = JSON.parse(app.backupStore.readText('recovery-20270105-1000.json'));
    expect(entries).toMatchObject([{ amount: '3.00' }]);
  });

  it('keeps the data and the form if the backup fails and the owner cancels', async () => {
    app.backupStore.setIsFull(true);

    await deleteData();
    await app.answerDialog('Cancel');

    expect(findEntry(database, salesEntry.id)).toEqual(salesEntry);
    expect(screen.getByLabelText('Project name')).toBeVisible();
  });
});
