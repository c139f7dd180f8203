import { screen } from '@testing-library/react-native';
import { createTestDatabase, EN_US, seedEntry, seedProject } from '../../../test/builders';
import { listChartLines } from '../../../test/chart-queries';
import { pressControl, renderDashboard } from '../../../test/render-app';

const MONDAY = '2027-01-04T10:00:00';
const TUESDAY = '2027-01-05T10:00:00';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it.each([
  ['minimum', 7_00, 'Ahead by 3'],
  ['minimum', 4_00, 'On pace'],
  ['maximum', 1_00, '3 left today'],
  ['maximum', 4_00, '0 left today'],
  ['maximum', 6_00, 'Over pace by 2'],
])(
  'with a %s of 10 and %d cents on the second day, says "%s"',
  async (quotaKind, totalCents, expectedText) => {
    const { statId } = seedProject(database, { stats: [{ quotaKind, quotaCents: 10_00 }] });
    seedEntry(database, statId, totalCents, MONDAY);

    await renderDashboard(database, TUESDAY);

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it('hides the pace text without a quota', async () => {
  seedProject(database);

  await renderDashboard(database, TUESDAY);

  expect(screen.queryByText(/pace|Ahead/)).toBeNull();
});

it("keeps 00:15 in Monday's slot when days start at 04:00", async () => {
  seedProject(database, { weekStartHour: 4, stats: [{ quotaCents: 10_00 }] });

  await renderDashboard(database, '2027-01-05T00:15:00');

  expect(screen.getByText('2 more to stay on pace')).toBeVisible();
});

it("names the deadline of today's need when days do not start at midnight", async () => {
  const now = '2027-01-08T16:00:00';
  seedProject(database, {
    weekStartDay: 4,
    weekStartHour: 14,
    createdAt: now,
    stats: [{ quotaCents: 10_00 }],
  });

  await renderDashboard(database, now);

  expect(screen.getByText(/by Mon 14:00/)).toBeVisible();
});

it.each([
  [0, '2027-01-06T10:00:00', 'Working day 3 of 5'],
  [0, '2027-01-09T10:00:00', 'Day off'],
  [14, '2027-01-11T10:00:00', '5 of 5 working days done'],
])('with days from hour %d, describes %s as "%s"', async (weekStartHour, now, expectedText) => {
  seedProject(database, { weekStartHour, createdAt: now });

  await renderDashboard(database, now);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('never rounds a total to the decimals of its stat', async () => {
  const { statId } = seedProject(database, { stats: [{ decimals: 0, quotaCents: 10_00 }] });
  seedEntry(database, statId, 9_60, MONDAY);

  await renderDashboard(database, TUESDAY);

  expect(screen.getByRole('button', { name: 'Sales: 9.6 of 10' })).toHaveTextContent(
    'Sales9.6/ 10',
  );
});

it("spells money in the phone's locale and the project's currency", async () => {
  const { statId } = seedProject(database, {
    currencyCode: 'EUR',
    stats: [{ kind: 'money', decimals: 2 }],
  });
  seedEntry(database, statId, 1234_50, MONDAY);

  await renderDashboard(database, TUESDAY, {
    getLocale: () => ({ ...EN_US, languageTag: 'de-DE' }),
  });

  expect(screen.getByText('1.234,50 €')).toBeVisible();
});

it("shows last week's total through the end of the same day", async () => {
  const { statId } = seedProject(database);
  seedEntry(database, statId, 3_00, '2026-12-28T10:00:00');
  seedEntry(database, statId, 4_00, '2026-12-29T23:59:59');
  seedEntry(database, statId, 50_00, '2026-12-30T00:00:00');

  await renderDashboard(database, TUESDAY);

  expect(screen.getByText('Last week through Tue: 7')).toBeVisible();
});

it('says how to add stats to a project without any', async () => {
  seedProject(database, { stats: [] });

  await renderDashboard(database, TUESDAY);

  expect(screen.getByText('Tap Edit to add the numbers you want to track.')).toBeVisible();
});

describe('the chart legend', () => {
  beforeEach(async () => {
    seedProject(database, { stats: [{ name: 'Sales' }, { name: 'Calls' }] });
    await renderDashboard(database, TUESDAY);
    await pressControl('checkbox', 'Show only Calls');
  });

  it('shows the tapped stat alone', () => {
    expect(screen.getByRole('img', { name: 'Chart of running totals. Calls: 0.' })).toBeVisible();
  });

  it('shows all stats again on a second tap', async () => {
    await pressControl('checkbox', 'Show only Calls');

    expect(listChartLines('solid')).toHaveLength(2);
  });
});
