import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundScheduler } from '../services/adapters';
import type { ErrorReporter } from '../services/runtime';

const INTERVAL_MINUTES = 15;

export function createBackgroundScheduler(
  reportError: ErrorReporter,
): BackgroundScheduler {
  return {
    registerPeriodicTask(task) {
      async function runTask(taskId: string): Promise<void> {
        await task().catch(reportError);
        BackgroundFetch.finish(taskId);
      }

      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
        timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
      );
      BackgroundFetch.configure(
        {
          minimumFetchInterval: INTERVAL_MINUTES,
          enableHeadless: true,
          startOnBoot: true,
          stopOnTerminate: false,
        },
        runTask,
        taskId => BackgroundFetch.finish(taskId),
      ).catch(() => {
        // `configure` rejects when the user has turned Background App Refresh off, which is not a fault.
      });
    },
  };
}
