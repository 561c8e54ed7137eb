import {
  HealthSourceError,
  type HealthSourceErrorKind,
} from '@/services/health/health-source-error';
import type { ReadFailure, ReadSubject, SyncProblem, SyncRun } from './sync.types';

/** These affect every request, so they end the run. Any other failure skips one data type. */
const FATAL_PROBLEMS = ['expired', 'revoked', 'accountNotLinked', 'rateLimited'] as const;

const PROBLEMS_BY_PRIORITY = [...FATAL_PROBLEMS, 'unavailable', 'offline', 'malformed'] as const;

function includesKind(failures: readonly ReadFailure[], kind: HealthSourceErrorKind): boolean {
  return failures.some((failure) => failure.error.kind === kind);
}

export function selectProblem(failures: readonly ReadFailure[]): SyncProblem | null {
  return PROBLEMS_BY_PRIORITY.find((kind) => includesKind(failures, kind)) ?? null;
}

export function hasFatalFailure(run: SyncRun): boolean {
  return FATAL_PROBLEMS.some((kind) => includesKind(run.failures, kind));
}

export function findFailureKind(
  run: SyncRun,
  subject: ReadSubject,
): HealthSourceErrorKind | undefined {
  return run.failures.find((failure) => failure.subject === subject)?.error.kind;
}

/** Awaits `request`. A `HealthSourceError` is added to `run.failures` and gives undefined. */
export async function captureFailure<Result>(
  run: SyncRun,
  subject: ReadSubject,
  request: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await request;
  } catch (error) {
    if (!(error instanceof HealthSourceError)) throw error;
    run.failures.push({ subject, error });
    return undefined;
  }
}
