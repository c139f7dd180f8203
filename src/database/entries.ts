import { formatDecimal } from '../domain/amount';
import { WEEK_TOTAL_NOTE, type Entry } from '../domain/entry';
import type { Database, SqlValue } from './database';

/** Returns one stat's entries in one week, newest first. */
export function listEntries(database: Database, weekId: number, statId: number): Entry[] {
  return selectEntries(database, 'WHERE week_id = ? AND stat_id = ? ORDER BY at DESC, id DESC', [
    weekId,
    statId,
  ]);
}

export function findEntry(database: Database, entryId: number): Entry | undefined {
  return selectEntries(database, 'WHERE id = ?', [entryId])[0];
}

export function hasWeekTotalEntry(database: Database, weekId: number, statId: number): boolean {
  const clauses = 'WHERE week_id = ? AND stat_id = ? AND note = ? LIMIT 1';
  return selectEntries(database, clauses, [weekId, statId, WEEK_TOTAL_NOTE]).length > 0;
}

export function insertEntry(database: Database, entry: Omit<Entry, 'id'>): Entry {
  const { statId, weekId, amountCents, at, note, createdAt } = entry;
  const { lastInsertRowId } = database.run(
    'INSERT INTO entries (stat_id, week_id, amount, at, note, created_at) VALUES (?, ?, ?, ?, ?, ?)',
    [statId, weekId, formatDecimal(amountCents), at, note, createdAt],
  );
  return { ...entry, id: lastInsertRowId };
}

export function updateEntry(database: Database, entry: Omit<Entry, 'createdAt'>): void {
  const { id, statId, weekId, amountCents, at, note } = entry;
  database.run(
    'UPDATE entries SET stat_id = ?, week_id = ?, amount = ?, at = ?, note = ? WHERE id = ?',
    [statId, weekId, formatDecimal(amountCents), at, note, id],
  );
}

export function deleteEntry(database: Database, entryId: number): void {
  database.run('DELETE FROM entries WHERE id = ?', [entryId]);
}

function selectEntries(database: Database, clauses: string, parameters: SqlValue[]): Entry[] {
  return database.getAll<Entry>(
    `SELECT id, stat_id AS statId, week_id AS weekId, amount_cents AS amountCents, at, note,
       created_at AS createdAt
     FROM entries ${clauses}`,
    parameters,
  );
}
