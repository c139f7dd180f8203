import {
  useMutation,
  useMutationState,
  useQueryClient,
  type UseMutationOptions,
} from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { RefusalError } from '../domain/refusal-error';
import { formatWriteError } from '../formatting/format-write-error';
import { useShowMessage } from './use-show-message';

const LONG_JOB_KEY = 'long-job';

interface LongJob<Input, Result> {
  /** Shown over the screen while the job runs, such as "Importing…". */
  busyLabel: string;
  run: (input: Input) => Promise<Result>;
}

/**
 * Returns a function that starts `job`, unless a long job is already running. Success refreshes
 * all queries and failure shows a dialog. The promise resolves undefined unless the job succeeded.
 */
export function useLongJob<Input = void, Result = void>(
  job: LongJob<Input, Result> & { errorTitle: string },
): (input: Input) => Promise<Result | undefined> {
  const queryClient = useQueryClient();
  const showMessage = useShowMessage();
  const { mutateAsync } = useMutation({
    ...createLongJobOptions(job),
    onError(error) {
      if (error instanceof RefusalError) void showMessage(error.title, error.message);
      else void showMessage(job.errorTitle, formatWriteError(error));
    },
  });

  return async (input) => {
    if (queryClient.isMutating({ mutationKey: [LONG_JOB_KEY] }) > 0) return undefined;
    // onError has already shown a failure.
    return mutateAsync(input).catch(() => undefined);
  };
}

/** Long jobs share a scope, so one that starts during another waits for it. */
export function createLongJobOptions<Input = void, Result = void>({
  busyLabel,
  run,
}: LongJob<Input, Result>): UseMutationOptions<Result, Error, Input> {
  return {
    mutationKey: [LONG_JOB_KEY],
    scope: { id: LONG_JOB_KEY },
    meta: { busyLabel },
    async mutationFn(input) {
      AccessibilityInfo.announceForAccessibility(busyLabel);
      // Synchronous work blocks rendering: one frame commits the busy state and one paints it.
      await waitForFrame();
      await waitForFrame();
      return run(input);
    },
  };
}

/** Returns the label of the running long job, if there is one. */
export function useBusyLabel(): string | undefined {
  const [busyLabel] = useMutationState({
    filters: { mutationKey: [LONG_JOB_KEY], status: 'pending' },
    select: (mutation) => String(mutation.meta?.busyLabel),
  });
  return busyLabel;
}

function waitForFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}
