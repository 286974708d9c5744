import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { ApiError } from '../apiError';
import { loadSession } from '../session';
import { pushGateway } from './gateway';

const TASK = 'collect-notifications';

/** The least that Android allows. The phone may wait much longer. */
const INTERVAL_MINUTES = 15;

export const startBackgroundCollection = (): Promise<void> =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });

export const stopBackgroundCollection = (): Promise<void> =>
  BackgroundTask.unregisterTaskAsync(TASK);

// At load, because the phone runs it without drawing any screen.
TaskManager.defineTask(TASK, async () => {
  try {
    if (await loadSession()) await pushGateway.collect(null);
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch (error) {
    // A dead session is wiped when the app is next opened, never from here.
    if (error instanceof ApiError && error.status === 401)
      await stopBackgroundCollection();
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});
