import { calculateValueDomain, listPacePoints } from './chart-series';
import { listSlots } from './slot';

it.each([
  [
    [200_00, 500_00, 100_00],
    [0, 550_00],
  ],
  [[], [0, 1_10]],
  [[-100_00], [-110_00, 1_10]],
])('gives the values %j the domain %j', (valuesCents, expectedDomain) => {
  expect(calculateValueDomain(valuesCents)).toEqual(expectedDomain);
});

it('raises the pace line on working slots and keeps it flat on weekend slots', () => {
  const week = {
    startsAt: '2027-01-04T00:00:00',
    endsAt: '2027-01-11T00:00:00',
    weekendDays: [0, 3],
  };

  const points = listPacePoints(week, listSlots(week), 10);

  expect(points.map((point) => point.totalCents)).toEqual([0, 2, 4, 4, 6, 8, 10, 10]);
});
