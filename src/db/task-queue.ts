interface TaskQueue {
  /** Runs `task` after every earlier task has settled. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
  waitUntilIdle(): Promise<void>;
}

export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return {
    enqueue(task) {
      const result = tail.then(task);
      tail = result.catch(() => undefined);
      return result;
    },
    async waitUntilIdle() {
      let awaitedTail;
      while (awaitedTail !== tail) {
        awaitedTail = tail;
        await awaitedTail;
      }
    },
  };
}
