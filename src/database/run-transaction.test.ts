import { createTestDatabase } from '../../test/builders';
import { runTransaction } from './run-transaction';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  database.execute('CREATE TABLE samples (value BLOB)');
});

it('rolls back when the task throws', () => {
  function insertThenThrow() {
    database.execute('INSERT INTO samples VALUES (1)');
    throw new Error('Task failed');
  }

  expect(() => runTransaction(database, insertThenThrow)).toThrow('Task failed');
  expect(database.getAll('SELECT * FROM samples', [])).toEqual([]);
});

it('reports SQLITE_FULL rather than the failure of a second rollback', () => {
  database.execute('PRAGMA max_page_count = 1');

  expect(() =>
    runTransaction(database, () =>
      database.execute('INSERT INTO samples VALUES (zeroblob(100000))'),
    ),
  ).toThrow('database or disk is full');
});
