import { calculateDailyTarget, calculateProjection, listRemainingSlots } from './outlook';
import { listSlots } from './slot';

const WEEK = {
  startsAt: '2027-01-04T00:00:00',
  endsAt: '2027-01-11T00:00:00',
  weekendDays: [0, 6],
};
const WEDNESDAY = '2027-01-06T12:00:00';

/** `totals` are whole amounts from Monday on. */
function buildSlotTotals(totals) {
  return listSlots(WEEK).map((slot, index) => ({
    ...slot,
    totalCents: (totals[index] ?? 0) * 100,
  }));
}

describe('calculateProjection', () => {
  const pastWeeks = [
    buildSlotTotals([9, 9, 10, 20, 30, 50]),
    buildSlotTotals([9, 9, 20, 30, 40, 50]),
  ];

  it('uses weekday averages only for the remaining working days', () => {
    expect(calculateProjection(buildSlotTotals([1, 0, 5]), pastWeeks, WEDNESDAY, 0)).toBe(76_00);
  });

  it('uses what is logged where it exceeds the average', () => {
    expect(calculateProjection(buildSlotTotals([0, 0, 40]), pastWeeks, WEDNESDAY, 0)).toBe(100_00);
  });
});

describe('calculateDailyTarget', () => {
  function calculateTarget(totals, quotaKind) {
    const slotTotals = buildSlotTotals(totals);
    return calculateDailyTarget(slotTotals, listRemainingSlots(slotTotals, WEDNESDAY), 100_00, {
      decimals: 0,
      quotaKind,
    });
  }

  it.each([
    ['minimum', 34_00],
    ['maximum', 33_00],
  ])('rounds a third of a %s of 100 to %d cents', (quotaKind, expectedCents) => {
    expect(calculateTarget([], quotaKind).targetCents).toBe(expectedCents);
  });

  it('lowers the later days once today has passed its share', () => {
    expect(calculateTarget([10, 0, 50], 'minimum')).toMatchObject({
      targetCents: 20_00,
      slots: [{ weekday: 4 }, { weekday: 5 }],
    });
  });
});
