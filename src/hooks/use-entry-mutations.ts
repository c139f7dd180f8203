import type { UseMutationResult } from '@tanstack/react-query';
import type { Database } from '../database/database';
import type { Entry } from '../domain/entry';
import type { Timestamp } from '../domain/local-date-time';
import { addEntry, removeEntries } from '../services/write-entries';
import { useDatabaseMutation } from './use-database-mutation';
import { useDependencies } from './use-dependencies';
import { useSetUndoAction, type UndoAction } from './use-undo';

/** Runs a service that adds entries, then plays a haptic and offers Undo. */
export function useAddEntries<Input = void>(
  write: (database: Database, input: Input, now: Timestamp) => Entry[],
  describeChange: (input: Input) => Omit<UndoAction, 'revertChange'>,
): UseMutationResult<Entry[], Error, Input> {
  const { playHaptic } = useDependencies();
  const setUndoAction = useSetUndoAction();
  const removal = useDatabaseMutation(removeEntries);

  return useDatabaseMutation(write, (entries, input) => {
    if (entries.length === 0) return;
    void playHaptic();
    setUndoAction({ ...describeChange(input), revertChange: () => removal.mutate(entries) });
  });
}

/** Deletes without a confirmation, since Undo is offered. */
export function useRemoveEntry(): UseMutationResult<void, Error, Entry> {
  const setUndoAction = useSetUndoAction();
  const restoration = useDatabaseMutation((database, entry: Entry) =>
    addEntry(database, entry, entry.createdAt),
  );

  return useDatabaseMutation(
    (database, entry: Entry) => removeEntries(database, [entry]),
    (_result, entry) => {
      setUndoAction({ message: 'Entry deleted', revertChange: () => restoration.mutate(entry) });
    },
  );
}
