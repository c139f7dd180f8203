import * as fc from 'fast-check';
import {
  localDateTimeArbitrary,
  weekendDaysArbitrary,
  weekStartArbitrary,
} from '../../test/arbitraries';
import { countWorkingSlots, findSlot, listSlots } from './slot';
import { calculateNextWeekRange } from './week';

const weekArbitrary = fc
  .tuple(weekStartArbitrary, localDateTimeArbitrary, weekendDaysArbitrary)
  .map(([weekStart, startsAt, weekendDays]) => ({
    ...calculateNextWeekRange(weekStart, startsAt),
    weekendDays,
  }));

function listSlotsBetween(startsAt, endsAt) {
  return listSlots({ startsAt, endsAt, weekendDays: [0, 6] });
}

describe('listSlots', () => {
  it('marks weekend days as not working', () => {
    const slots = listSlotsBetween('2027-01-04T00:00:00', '2027-01-11T00:00:00');

    expect(slots.filter((slot) => !slot.isWorking).map((slot) => slot.weekday)).toEqual([6, 0]);
  });

  it('lets the first slot of a transition week absorb the change of hour', () => {
    expect(listSlotsBetween('2027-01-11T00:00:00', '2027-01-14T14:00:00')).toMatchObject([
      { weekday: 1, startsAt: '2027-01-11T00:00:00', endsAt: '2027-01-12T14:00:00' },
      { weekday: 2, startsAt: '2027-01-12T14:00:00', endsAt: '2027-01-13T14:00:00' },
      { weekday: 3, startsAt: '2027-01-13T14:00:00', endsAt: '2027-01-14T14:00:00' },
    ]);
  });

  it.each([
    ['2027-01-11T00:00:00', '2027-01-18T14:00:00'],
    ['2027-01-11T14:00:00', '2027-01-18T00:00:00'],
  ])('keeps 7 slots after a change of hour alone, from %s to %s', (startsAt, endsAt) => {
    expect(listSlotsBetween(startsAt, endsAt)).toHaveLength(7);
  });

  it('counts every slot as working if all are weekend slots', () => {
    const slots = listSlotsBetween('2027-01-09T00:00:00', '2027-01-11T00:00:00');

    expect(countWorkingSlots(slots)).toBe(2);
  });

  it('tiles any week with no gap or overlap', () => {
    fc.assert(
      fc.property(weekArbitrary, (week) => {
        const slots = listSlots(week);

        expect([...slots.map((slot) => slot.startsAt), week.endsAt]).toEqual([
          week.startsAt,
          ...slots.map((slot) => slot.endsAt),
        ]);
      }),
    );
  });

  it('never returns an empty slot', () => {
    fc.assert(
      fc.property(weekArbitrary, (week) => {
        expect(listSlots(week).filter((slot) => slot.endsAt <= slot.startsAt)).toEqual([]);
      }),
    );
  });
});

describe('findSlot', () => {
  it('keeps the hours before a 04:00 start in the previous weekday', () => {
    const slots = listSlotsBetween('2027-01-04T04:00:00', '2027-01-11T04:00:00');

    expect(findSlot(slots, '2027-01-05T00:15:00').weekday).toBe(1);
  });
});
