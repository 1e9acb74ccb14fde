export interface TaskRunner {
  /**
   * Runs one task per `key` at a time. Calls made during a run share its promise and cause one
   * more run, because the running one may have read its input before the call.
   */
  runTask: (key: string, task: () => Promise<void>) => Promise<void>;
}

export function createTaskRunner(): TaskRunner {
  const runs = new Map<string, Promise<void>>();
  const requestedKeys = new Set<string>();

  async function runWhileRequested(key: string, task: () => Promise<void>): Promise<void> {
    // Yields until `runs` has the promise, in case `task` calls `runTask` synchronously.
    await Promise.resolve();
    try {
      while (requestedKeys.delete(key)) await task();
    } finally {
      runs.delete(key);
    }
  }

  return {
    runTask: (key, task) => {
      requestedKeys.add(key);
      const run = runs.get(key) ?? runWhileRequested(key, task);
      runs.set(key, run);
      return run;
    },
  };
}
