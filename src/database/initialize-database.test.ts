import { createTestDatabase, seedEntry, seedProject } from '../../test/builders';
import { initializeDatabase, NewerSchemaError } from './initialize-database';
import { deleteProject, listProjects } from './projects';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('creates only STRICT tables', () => {
  const lenientTables = database.getAll(
    "SELECT name FROM pragma_table_list WHERE NOT strict AND name NOT LIKE 'sqlite%'",
    [],
  );

  expect(lenientTables).toEqual([]);
});

it.each(['stats', 'weeks', 'quotas', 'entries'])('cascades a project deletion to %s', (table) => {
  const { projectId, statId } = seedProject(database);
  seedEntry(database, statId, 1_00, '2027-01-04T10:00:00');

  deleteProject(database, projectId);

  expect(database.getAll(`SELECT * FROM ${table}`, [])).toEqual([]);
});

it('derives exact cents from the stored decimal string', () => {
  seedEntry(database, seedProject(database).statId, -29, '2027-01-04T10:00:00');

  expect(database.getAll('SELECT amount, amount_cents FROM entries', [])).toEqual([
    { amount: '-0.29', amount_cents: -29 },
  ]);
});

it('keeps the data of an up-to-date database', () => {
  seedProject(database);

  initializeDatabase(database);

  expect(listProjects(database)).toHaveLength(1);
});

it('refuses a newer schema', () => {
  database.execute('PRAGMA user_version = 99');

  expect(() => initializeDatabase(database)).toThrow(NewerSchemaError);
});
