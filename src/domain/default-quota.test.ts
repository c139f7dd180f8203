import { calculateFullWeekQuota, suggestQuota } from './default-quota';

const FULL_WEEK = {
  startsAt: '2027-01-11T00:00:00',
  endsAt: '2027-01-18T00:00:00',
  weekendDays: [0, 6],
};
const SHORT_WEEK = { ...FULL_WEEK, endsAt: '2027-01-14T14:00:00' };

describe('suggestQuota', () => {
  it("rounds to the stat's decimals, so that the form accepts it", () => {
    expect(suggestQuota(9_60, FULL_WEEK, 0)).toBe(10_00);
  });

  it('prorates for a short week', () => {
    expect(suggestQuota(100_00, SHORT_WEEK, 0)).toBe(60_00);
  });

  it.each([-1_00, 1_000_000_001_00])('suggests nothing for a total of %d cents', (totalCents) => {
    expect(suggestQuota(totalCents, FULL_WEEK, 0)).toBeNull();
  });
});

it('never scales a quota beyond the limit', () => {
  expect(calculateFullWeekQuota(900_000_000_00, SHORT_WEEK, 0)).toBe(1_000_000_000_00);
});
