import * as fc from 'fast-check';
import { amountCentsArbitrary } from '../../../test/arbitraries';
import { createTestDatabase, seedEntry, seedProject } from '../../../test/builders';
import { loadDashboard } from '../../services/load-dashboard';
import { calculateWeekChartLayout } from './week-chart-layout';

const WEDNESDAY = '2027-01-06T12:00:00';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

/** Each stat's `amountsCents` are logged on consecutive days from Monday. */
function calculateLayout(stats, width = 320) {
  const { projectId, statIds } = seedProject(database, { stats });
  stats.forEach(({ amountsCents = [] }, statIndex) => {
    amountsCents.forEach((cents, dayIndex) =>
      seedEntry(database, statIds[statIndex], cents, `2027-01-0${4 + dayIndex}T10:00:00`),
    );
  });
  return calculateWeekChartLayout(
    loadDashboard(database, projectId, WEDNESDAY),
    WEDNESDAY,
    width,
    'en-US',
  );
}

function listLeafValues(value) {
  return typeof value === 'object' && value
    ? Object.values(value).flatMap(listLeafValues)
    : [value];
}

it('has only finite coordinates, also for no data and zero width', () => {
  const statArbitrary = fc.record({
    quotaCents: fc.option(amountCentsArbitrary.map(Math.abs)),
    decimals: fc.integer({ min: 0, max: 2 }),
    amountsCents: fc.array(amountCentsArbitrary, { maxLength: 6 }),
  });

  fc.assert(
    fc.property(
      fc.array(statArbitrary, { maxLength: 4 }),
      fc.constantFrom(0, 1, 320),
      (stats, width) => {
        expect(listLeafValues(calculateLayout(stats, width)).join()).not.toMatch(/NaN|Infinity/);
      },
    ),
  );
});

it('scales to the highest running total rather than the final total', () => {
  const { series } = calculateLayout([{ quotaCents: 200_00, amountsCents: [500_00, -400_00] }]);

  expect(series[0].ticks.at(-1).label).toBe('500');
});

it('gives a whole count only whole ticks', () => {
  const { series } = calculateLayout([{ amountsCents: [2_00] }]);

  expect(series[0].ticks.map((tick) => tick.label)).toEqual(['0', '1', '2']);
});

it('alternates the axes between left and right', () => {
  const { series } = calculateLayout([{}, {}, {}, {}]);

  expect(series.map(({ tickAnchor }) => tickAnchor)).toEqual(['end', 'start', 'end', 'start']);
});

it('draws no pace line without a quota', () => {
  expect(calculateLayout([{}]).series[0].pacePath).toBeNull();
});

it('interleaves the dashes of coinciding pace lines', () => {
  const { series } = calculateLayout([{ quotaCents: 10_00 }, { quotaCents: 500_00 }]);

  expect(series.map(({ paceDashArray }) => paceDashArray)).toEqual([
    [0, 0, 4, 10],
    [0, 7, 4, 3],
  ]);
});

it('does not interleave the dashes of pace lines at different heights', () => {
  const { series } = calculateLayout([
    { quotaCents: 10_00 },
    { quotaCents: 5_00, amountsCents: [9_00] },
  ]);

  expect(series[1].paceDashArray).toEqual([0, 0, 4, 3]);
});

it('marks the total that is expected by the end of today', () => {
  const {
    series: [{ paceMarker, ticks }],
    columns,
  } = calculateLayout([{ quotaCents: 10_00 }]);

  expect(paceMarker).toEqual({
    x: columns[2].right,
    y: ticks.find(({ label }) => label === '6').y,
  });
});
