type RunTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

interface ReadWriteLock {
  /** Runs `task` after every earlier exclusive task, concurrently with other shared tasks. */
  runShared: RunTask;
  /** Runs `task` after every earlier task, and before every later one. */
  runExclusive: RunTask;
}

async function waitUntilSettled(...promises: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
}

export function createReadWriteLock(): ReadWriteLock {
  let allTasksSettled = Promise.resolve();
  let exclusiveTasksSettled = Promise.resolve();
  return {
    runShared(task) {
      const result = exclusiveTasksSettled.then(task);
      allTasksSettled = waitUntilSettled(allTasksSettled, result);
      return result;
    },
    runExclusive(task) {
      const result = allTasksSettled.then(task);
      allTasksSettled = waitUntilSettled(result);
      exclusiveTasksSettled = allTasksSettled;
      return result;
    },
  };
}
