import { createTestDatabase, seedEntry, seedProject } from '../../test/builders';
import { createMissingWeeks } from './create-missing-weeks';
import { loadHistory } from './load-history';

const NOW = '2027-01-12T10:00:00';

let database;
let projectId;
let statId;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ projectId, statId } = seedProject(database, { stats: [{ quotaCents: 10_00 }] }));
});

function listWeekStarts() {
  createMissingWeeks(database, NOW);
  return loadHistory(database, projectId, 100, NOW).summaries.map(({ week }) => week.startsAt);
}

it('starts at the first week with a quota after a wrong date created earlier ones', () => {
  createMissingWeeks(database, '2026-06-01T10:00:00');

  expect(listWeekStarts()).toEqual(['2027-01-04T00:00:00']);
});

it('starts at an earlier week that has an entry', () => {
  seedEntry(database, statId, 1_00, '2026-12-29T10:00:00');

  expect(listWeekStarts()).toEqual(['2027-01-04T00:00:00', '2026-12-28T00:00:00']);
});

it('hides future weeks unless they have entries', () => {
  createMissingWeeks(database, '2027-06-01T10:00:00');
  seedEntry(database, statId, 1_00, '2027-03-02T10:00:00');

  expect(listWeekStarts()).toEqual(['2027-03-01T00:00:00', '2027-01-04T00:00:00']);
});
