import {useRef, useState} from 'react';
import useLatestCallback from 'use-latest-callback';

import {MAX_LIVE_SHARES} from 'domain/sharing/protocol';
import {translate} from 'i18n';
import {ShareApiError, type ShareApiErrorKind} from 'services/shareApi/types';

/** `unexpected` is a failure on the device, such as a keychain error. */
type RequestErrorKind = ShareApiErrorKind | 'unexpected';

type Task = () => Promise<void>;

export interface RequestState {
  isPending: boolean;
  errorKind?: RequestErrorKind;
  errorMessage?: string;
  /** Ignored while a task is pending. */
  runTask(task: Task): void;
  retryTask(): void;
  clearError(): void;
}

/** Runs one asynchronous task at a time, and holds its progress and its error. */
export function useRequest(
  onError?: (errorKind: RequestErrorKind) => void,
): RequestState {
  const [isPending, setIsPending] = useState(false);
  const [errorKind, setErrorKind] = useState<RequestErrorKind>();
  // A second call can arrive before `isPending` has rendered.
  const isRunning = useRef(false);
  const lastTask = useRef<Task>(undefined);

  const runTask = useLatestCallback(async (task: Task) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    lastTask.current = task;
    setIsPending(true);
    setErrorKind(undefined);
    try {
      await task();
    } catch (error) {
      const kind = error instanceof ShareApiError ? error.kind : 'unexpected';
      setErrorKind(kind);
      onError?.(kind);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  });

  const retryTask = useLatestCallback(() => {
    if (lastTask.current) {
      runTask(lastTask.current);
    }
  });

  return {
    isPending,
    errorKind,
    errorMessage:
      errorKind &&
      translate(`sharing.error.${errorKind}`, {limit: MAX_LIVE_SHARES}),
    runTask,
    retryTask,
    clearError: () => setErrorKind(undefined),
  };
}
