/** Runs tasks one at a time, in the order of their submission. */
export function createMutex() {
  let lastTask: Promise<void> = Promise.resolve();

  return {
    runExclusive(task: () => Promise<void>): Promise<void> {
      lastTask = lastTask.then(task, task);
      return lastTask;
    },
  };
}

/**
 * Returns a function whose promise settles with a run of `task` that began after the call.
 * Runs never overlap, and all calls made during one run share the next one.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const mutex = createMutex();
  let nextRun: Promise<void> | null = null;

  return () => {
    nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
