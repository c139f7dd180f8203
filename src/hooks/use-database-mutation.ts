import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Database } from '../database/database';
import type { Timestamp } from '../domain/local-date-time';
import { formatWriteError } from '../formatting/format-write-error';
import { useDatabase } from './use-database';
import { useDependencies } from './use-dependencies';
import { useShowMessage } from './use-show-message';

/** Runs one service that writes. Success refreshes all queries; failure shows a dialog. */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (database: Database, input: Input, now: Timestamp) => Result,
  onSuccess?: (result: Result, input: Input) => void,
): UseMutationResult<Result, Error, Input> {
  const database = useDatabase();
  const { clock } = useDependencies();
  const showMessage = useShowMessage();

  return useMutation({
    mutationFn: (input: Input) => Promise.resolve(write(database, input, clock.getNow())),
    onSuccess,
    onError: (error) => void showMessage('Could not save', formatWriteError(error)),
  });
}
