import { HealthSourceError } from '@/services/health/health-source-error';

// Parallel reads share one signal, and Node warns about a signal with more than ten listeners.
const handlersBySignal = new WeakMap<AbortSignal, Set<() => void>>();

function getAbortHandlers(signal: AbortSignal): Set<() => void> {
  const registeredHandlers = handlersBySignal.get(signal);
  if (registeredHandlers) return registeredHandlers;
  const handlers = new Set<() => void>();
  handlersBySignal.set(signal, handlers);
  signal.addEventListener('abort', () => handlers.forEach((handleAbort) => handleAbort()));
  return handlers;
}

function createAbortError(): HealthSourceError {
  return new HealthSourceError('aborted', 'The caller aborted the request.');
}

/** Runs `task` and rejects as soon as `signal` aborts. It does not cancel `task`. */
export function runAbortable<Result>(
  task: () => Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  if (!signal) return task();
  if (signal.aborted) return Promise.reject(createAbortError());
  const handlers = getAbortHandlers(signal);
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createAbortError());
    handlers.add(handleAbort);
    task()
      .finally(() => handlers.delete(handleAbort))
      .then(resolve, reject);
  });
}
