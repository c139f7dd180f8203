import * as fc from 'fast-check';
import { applyOperation, createSimulation, operationsArbitrary } from '../../test/operations';
import { listProjects } from '../database/projects';
import { listStats } from '../database/stats';
import { listWeeks } from '../database/weeks';
import { loadWeekReport } from './load-week-report';

async function assertAfterEveryOperation(assertInvariant) {
  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const simulation = await createSimulation();
      for (const operation of operations) {
        applyOperation(simulation, operation);
        for (const project of listProjects(simulation.database)) {
          assertInvariant({ ...simulation, projectId: project.id, now: operation.now });
        }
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
    const entriesOutsideWeek = database.getAll(
      'SELECT * FROM entries JOIN weeks ON weeks.id = week_id WHERE at < starts_at OR at >= ends_at',
      [],
    );

    expect(entriesOutsideWeek).toEqual([]);
  });
});

it('keeps all totals equal to those of a plain list', async () => {
  await assertAfterEveryOperation(({ database, projectId, now, entries }) => {
    const weeks = listWeeks(database, projectId);
    const stats = listStats(database, projectId);
    const expectedTotals = weeks.map(() => stats.map(() => 0));
    for (const entry of entries.filter((candidate) => candidate.projectId === projectId)) {
      const weekIndex = weeks.findIndex(
        (week) => week.startsAt <= entry.at && entry.at < week.endsAt,
      );
      const statIndex = stats.findIndex((stat) => stat.id === entry.statId);
      expectedTotals[weekIndex][statIndex] += entry.amountCents;
    }

    const totals = weeks.map((week) =>
      loadWeekReport(database, week, stats, now).statReports.map((report) => report.totalCents),
    );

    expect(totals).toEqual(expectedTotals);
  });
});
