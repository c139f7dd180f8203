import * as fc from 'fast-check';
import { localDateTimeArbitrary, weekStartArbitrary } from '../../test/arbitraries';
import { countCalendarDays, isInRange } from './local-date-time';
import { calculateNextWeekRange, calculateWeekRange } from './week';

const MONDAY_15 = { weekStartDay: 1, weekStartHour: 15 };

describe('calculateWeekRange', () => {
  it('puts a time before the start hour in the previous week', () => {
    expect(calculateWeekRange(MONDAY_15, '2027-01-04T14:59:59')).toEqual({
      startsAt: '2026-12-28T15:00:00',
      endsAt: '2027-01-04T15:00:00',
    });
  });

  it('puts the boundary in the new week', () => {
    const range = calculateWeekRange(MONDAY_15, '2027-01-04T15:00:00');

    expect(range.startsAt).toBe('2027-01-04T15:00:00');
  });

  it('keeps the wall-clock hour over the New York daylight saving change', () => {
    const range = calculateWeekRange({ weekStartDay: 1, weekStartHour: 22 }, '2027-03-10T12:00:00');

    expect(range).toEqual({ startsAt: '2027-03-08T22:00:00', endsAt: '2027-03-15T22:00:00' });
  });

  it('contains the given time', () => {
    fc.assert(
      fc.property(weekStartArbitrary, localDateTimeArbitrary, (weekStart, dateTime) => {
        expect(isInRange(dateTime, calculateWeekRange(weekStart, dateTime))).toBe(true);
      }),
    );
  });

  it('tiles time with no gap or overlap', () => {
    fc.assert(
      fc.property(weekStartArbitrary, localDateTimeArbitrary, (weekStart, dateTime) => {
        const { endsAt } = calculateWeekRange(weekStart, dateTime);

        expect(calculateWeekRange(weekStart, endsAt).startsAt).toBe(endsAt);
      }),
    );
  });
});

describe('calculateNextWeekRange', () => {
  it('keeps a 02:00 start that Berlin skips on 28 March', () => {
    const sunday02 = { weekStartDay: 0, weekStartHour: 2 };
    const first = calculateNextWeekRange(sunday02, '2027-03-21T02:00:00');

    expect(calculateNextWeekRange(sunday02, first.endsAt)).toEqual({
      startsAt: '2027-03-28T02:00:00',
      endsAt: '2027-04-04T02:00:00',
    });
  });

  it('ends a transition week on the new weekday and hour', () => {
    const thursday14 = { weekStartDay: 4, weekStartHour: 14 };

    const range = calculateNextWeekRange(thursday14, '2027-01-11T00:00:00');

    expect(range.endsAt).toBe('2027-01-14T14:00:00');
  });

  it('spans 1 to 7 dates after any change of week start', () => {
    fc.assert(
      fc.property(weekStartArbitrary, localDateTimeArbitrary, (weekStart, startsAt) => {
        const dayCount = countCalendarDays(calculateNextWeekRange(weekStart, startsAt));

        expect([1, 2, 3, 4, 5, 6, 7]).toContain(dayCount);
      }),
    );
  });
});
