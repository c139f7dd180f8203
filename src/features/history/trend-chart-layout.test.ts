import * as fc from 'fast-check';
import { amountCentsArbitrary } from '../../../test/arbitraries';
import { EN_US } from '../../../test/builders';
import { addDays } from '../../domain/local-date-time';
import { calculateTrendChartLayout } from './trend-chart-layout';

const RESULT = { totalCents: 5_00, quotaCents: 10_00 };

function calculateLayout(results, width = 326) {
  const points = results.map((result, index) => ({
    week: { startsAt: addDays('2027-01-04T00:00:00', 7 * index) },
    isFinished: index < results.length - 1,
    result,
  }));
  return calculateTrendChartLayout(points, 0, width, EN_US);
}

it('has only finite coordinates, also for one week, gaps and zero width', () => {
  const resultArbitrary = fc.option(
    fc.record({
      totalCents: amountCentsArbitrary,
      quotaCents: fc.option(amountCentsArbitrary.map(Math.abs)),
    }),
    { nil: undefined },
  );

  fc.assert(
    fc.property(
      fc.array(resultArbitrary, { minLength: 1 }),
      fc.constantFrom(0, 326),
      (results, width) => {
        const layout = calculateLayout(results, width);

        expect(JSON.stringify(layout)).not.toMatch(/NaN|Infinity|null/);
      },
    ),
  );
});

it('draws no finished bar for a gap or for the unfinished week', () => {
  expect(calculateLayout([RESULT, undefined, RESULT]).finishedBarsPath.match(/M/g)).toHaveLength(1);
});

it.each([
  [1, ['Now']],
  [13, ['Jan 4', 'Feb 1', 'Mar 1', 'Now']],
  [520, ['Jul 2027', 'Nov 2029', 'Mar 2032', 'Aug 2034', 'Now']],
])('labels %d weeks with %j', (weekCount, expectedLabels) => {
  const { timeTicks } = calculateLayout(Array(weekCount).fill(RESULT));

  expect(timeTicks.map(({ label }) => label)).toEqual(expectedLabels);
});

it.each([
  [-50, 0],
  [9999, 2],
])('maps x=%d outside the plot to the nearest week, %d', (x, expectedIndex) => {
  expect(calculateLayout([RESULT, RESULT, RESULT]).findIndexAt(x)).toBe(expectedIndex);
});
