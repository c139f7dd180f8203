import * as fc from 'fast-check';
import { createTestDatabase } from '../../test/builders';
import { applyOperation, createSimulation, operationsArbitrary } from '../../test/operations';
import { listStats } from '../database/stats';
import { listWeeks } from '../database/weeks';
import { loadWeekReport } from './load-week-report';

async function assertAfterEveryOperation(assertInvariant) {
  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const simulation = createSimulation(await createTestDatabase());
      for (const operation of operations) {
        applyOperation(simulation, operation);
        assertInvariant(simulation);
      }
    }),
    { numRuns: 40 },
  );
}

it('keeps the weeks contiguous', async () => {
  await assertAfterEveryOperation(({ database, projectId }) => {
    const weeks = listWeeks(database, projectId);

    expect(weeks.slice(1).map((week) => week.startsAt)).toEqual(
      weeks.slice(0, -1).map((week) => week.endsAt),
    );
  });
});

it('keeps every entry in its week', async () => {
  await assertAfterEveryOperation(({ database }) => {
    const misfiledEntries = database.getAll(
      'SELECT * FROM entries JOIN weeks ON weeks.id = week_id WHERE at < starts_at OR at >= ends_at',
      [],
    );

    expect(misfiledEntries).toEqual([]);
  });
});

it('keeps all totals equal to those of a plain list', async () => {
  await assertAfterEveryOperation(({ database, projectId, now, entries }) => {
    const weeks = listWeeks(database, projectId);
    const stats = listStats(database, projectId);
    const expectedTotals = weeks.map(() => stats.map(() => 0));
    for (const { at, statId, amountCents } of entries) {
      const weekIndex = weeks.findIndex((week) => week.startsAt <= at && at < week.endsAt);
      expectedTotals[weekIndex][stats.findIndex((stat) => stat.id === statId)] += amountCents;
    }

    const totals = weeks.map((week) =>
      loadWeekReport(database, week, stats, now).statReports.map((report) => report.totalCents),
    );

    expect(totals).toEqual(expectedTotals);
  });
});
