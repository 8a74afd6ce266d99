import {useRef, useState} from 'react';
import useLatestCallback from 'use-latest-callback';

import {MAX_LIVE_SHARES} from 'domain/sharing/protocol';
import {translate} from 'i18n';
import {ShareApiError, type ShareApiErrorKind} from 'services/shareApi/types';

/** `unexpected` is a failure on the device, such as a keychain error. */
type RequestErrorKind = ShareApiErrorKind | 'unexpected';

/** `signal` is aborted when the task is cancelled. */
type Task = (signal: AbortSignal) => Promise<unknown>;

interface RequestFailure {
  errorKind: RequestErrorKind;
  errorMessage: string;
}

export interface RequestState extends Partial<RequestFailure> {
  isPending: boolean;
  /** Ignored while a task is pending. */
  runTask(task: Task): void;
  retryTask(): void;
  /** Ignores the outcome of the pending task, so that another can run. */
  cancelTask(): void;
  clearError(): void;
}

function describeFailure(error: unknown): RequestFailure {
  if (!(error instanceof ShareApiError)) {
    return {
      errorKind: 'unexpected',
      errorMessage: translate('sharing.error.unexpected'),
    };
  }
  const {kind, retryAfterSeconds} = error;
  const errorMessage =
    kind === 'rateLimited'
      ? translate('sharing.error.rateLimited', {
          count: Math.max(1, Math.ceil(retryAfterSeconds / 60)),
        })
      : translate(`sharing.error.${kind}`, {limit: MAX_LIVE_SHARES});
  return {errorKind: kind, errorMessage};
}

/** Runs one asynchronous task at a time, and holds its progress and its error. */
export function useRequest(
  onError?: (errorKind: RequestErrorKind) => void,
): RequestState {
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<RequestFailure>();
  // A second call can arrive before `isPending` has rendered.
  const pendingController = useRef<AbortController>(undefined);
  const lastTask = useRef<Task>(undefined);

  function endTask(): void {
    pendingController.current = undefined;
    setIsPending(false);
  }

  const runTask = useLatestCallback(async (task: Task) => {
    if (pendingController.current) {
      return;
    }
    pendingController.current = new AbortController();
    const {signal} = pendingController.current;
    lastTask.current = task;
    setIsPending(true);
    setFailure(undefined);
    const taskFailure = await task(signal).then(
      () => undefined,
      describeFailure,
    );
    if (signal.aborted) {
      return;
    }
    endTask();
    if (taskFailure) {
      setFailure(taskFailure);
      onError?.(taskFailure.errorKind);
    }
  });

  const retryTask = useLatestCallback(() => {
    if (lastTask.current) {
      runTask(lastTask.current);
    }
  });

  return {
    ...failure,
    isPending,
    runTask,
    retryTask,
    cancelTask: () => {
      pendingController.current?.abort();
      endTask();
    },
    clearError: () => setFailure(undefined),
  };
}
