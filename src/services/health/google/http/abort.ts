import { HealthError } from '@/services/health/health-error';

function createAbortError(): HealthError {
  return new HealthError('aborted', 'The caller aborted the request.');
}

/** Runs `task` and rejects as soon as `signal` aborts. It does not cancel `task`. */
export function runAbortable<Result>(
  task: () => Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  if (signal?.aborted) return Promise.reject(createAbortError());
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createAbortError());
    signal?.addEventListener('abort', handleAbort);
    task()
      .finally(() => signal?.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}
