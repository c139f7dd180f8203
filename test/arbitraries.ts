import * as fc from 'fast-check';
import { MAX_AMOUNT_CENTS } from '../src/domain/amount';
import { fromUtcDate } from '../src/domain/local-date-time';

export const amountCentsArbitrary = fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS });

export const localDateTimeArbitrary = fc
  .date({ min: new Date('2000-01-01Z'), max: new Date('2099-12-31Z'), noInvalidDate: true })
  .map(fromUtcDate);

export const weekStartArbitrary = fc.record({
  weekStartDay: fc.integer({ min: 0, max: 6 }),
  weekStartHour: fc.integer({ min: 0, max: 23 }),
});

export const weekendDaysArbitrary = fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 6 });
