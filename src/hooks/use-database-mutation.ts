import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Database } from '../database/database';
import type { Timestamp } from '../domain/local-date-time';
import { formatWriteError } from '../formatting/format-write-error';
import { useDatabase } from './use-database';
import { useDependencies } from './use-dependencies';

/** Runs one service that writes. Success refreshes all queries; failure shows a dialog. */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (database: Database, input: Input, now: Timestamp) => Result,
  onSuccess?: (result: Result, input: Input) => void,
): UseMutationResult<Result, Error, Input> {
  const database = useDatabase();
  const { clock, dialogs } = useDependencies();

  return useMutation({
    mutationFn: (input: Input) => Promise.resolve(write(database, input, clock.getNow())),
    onSuccess,
    onError: (error) => {
      const message = formatWriteError(error);
      void dialogs.showDialog({ title: 'Could not save', message, cancelLabel: 'OK', actions: [] });
    },
  });
}
