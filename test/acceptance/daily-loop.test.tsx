import { screen } from '@testing-library/react-native';
import { loadStatDetail } from '../../src/services/load-stat-detail';
import { createTestDatabase, seedEntry, seedProject } from '../builders';
import { listChartLabels, listChartLines } from '../chart-queries';
import { fillField, pressButton, renderApp, renderDashboard } from '../render-app';

const MONDAY = '2027-01-04T10:00:00';
const TUESDAY = '2027-01-05T10:00:00';
const SATURDAY = '2027-01-09T10:00:00';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('1. Fresh install: shows the empty state with a New project button', async () => {
  await renderApp(database, MONDAY);

  expect(screen.getByText('No projects yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'New project' })).toBeVisible();
});

it('2. Stat limit: blocks a fifth stat', async () => {
  seedProject(database, { stats: ['A', 'B', 'C', 'D'].map((name) => ({ name })) });
  await renderDashboard(database, MONDAY);
  await pressButton('Edit');

  await pressButton('Add stat');

  expect(screen.getByText('A project can have up to 4 stats')).toBeVisible();
  expect(screen.queryByLabelText('Stat 5 name')).toBeNull();
});

it('3. Week start: puts Monday 14:00 in the week before Monday 15:00', async () => {
  const { statId } = seedProject(database, { weekStartHour: 15, createdAt: TUESDAY });
  await renderDashboard(database, TUESDAY);

  await pressButton('Add to Sales');
  await fillField('Amount', '7');
  await fillField('Date', '2027-01-04');
  await fillField('Time', '14:00:00');
  await pressButton('Save');

  const previousWeek = loadStatDetail(database, statId, '2026-12-28T15:00:00');
  expect(screen.getByRole('button', { name: 'Sales: 0' })).toBeVisible();
  expect(previousWeek.report.totalCents).toBe(7_00);
});

it('4. Pace message: needs 2 more on the second working day', async () => {
  const { statId } = seedProject(database, { stats: [{ quotaCents: 10_00 }] });
  seedEntry(database, statId, 2_00, MONDAY);

  await renderDashboard(database, TUESDAY);

  expect(screen.getByText('2 more to stay on pace')).toBeVisible();
});

describe('5. Weekend slot', () => {
  beforeEach(async () => {
    const { statId } = seedProject(database, { stats: [{ quotaCents: 10_00 }] });
    seedEntry(database, statId, 10_00, TUESDAY);
    await renderDashboard(database, SATURDAY);
  });

  it('is on pace with the quota reached', () => {
    expect(screen.getByText('On pace')).toBeVisible();
  });

  it('draws the pace line flat from the end of Friday', () => {
    const [paceLine] = listChartLines('dashed');
    const saturdayX = listChartLabels('middle')[5].x;

    const fridayEnd = paceLine.findLast(({ x }) => x < saturdayX);

    expect(paceLine.at(-1).y).toBe(fridayEnd.y);
  });
});

it('6. Local date in the evening: defaults to today at 23:30', async () => {
  seedProject(database);
  await renderDashboard(database, '2027-01-05T23:30:00');

  await pressButton('Add to Sales');

  expect(screen.getByLabelText('Date')).toHaveDisplayValue('2027-01-05');
});

describe('8. Independent scales', () => {
  beforeEach(async () => {
    const { statIds } = seedProject(database, { stats: [{ name: 'A' }, { name: 'B' }] });
    seedEntry(database, statIds[0], 3_00, MONDAY);
    seedEntry(database, statIds[1], 4500_00, MONDAY);
    await renderDashboard(database, TUESDAY);
  });

  it('lets both lines rise by 164 of the 180 points of height', () => {
    const rises = listChartLines('solid').map((line) => Math.round(line[0].y - line.at(-1).y));

    expect(rises).toEqual([164, 164]);
  });

  it('labels a separate axis for each stat', () => {
    expect(listChartLabels('end').map(({ text }) => text)).toEqual(['0', '1', '2', '3']);
    expect(listChartLabels('start').map(({ text }) => text)).toEqual(['0', '1k', '2k', '3k', '4k']);
  });
});

it('12. Money decimals: totals 0.10 and 0.20 as exactly 0.30', async () => {
  const { statId } = seedProject(database, { stats: [{ kind: 'money', decimals: 2 }] });
  await renderDashboard(database, MONDAY);

  for (const amount of ['0.10', '0.20']) {
    await pressButton('Add to Sales');
    await fillField('Amount', amount);
    await pressButton('Save');
  }

  expect(screen.getByText('$0.30')).toBeVisible();
  expect(loadStatDetail(database, statId, MONDAY).report.totalCents).toBe(30);
});
