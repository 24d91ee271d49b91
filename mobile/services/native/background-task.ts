import { Mutex } from 'async-mutex';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from '../platform-services';

const TASK_NAME = 'flush-outbox';
/** The shortest interval that the library allows. Both systems also wait for a network. */
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Orders schedule changes, each of which reads the registration before it writes it, and defers them
 * during a run: a task that unregisters itself is cancelled on Android and never completes on iOS.
 */
const mutex = new Mutex();

/** Must run while the bundle loads, because the system starts the task without mounting the app. */
export function defineOutboxTask(flushOutbox: () => Promise<unknown>): void {
  defineTask(TASK_NAME, async () => {
    await mutex.runExclusive(flushOutbox);
    return BackgroundTaskResult.Success;
  });
}

export const nativeBackgroundTask: BackgroundTask = {
  setScheduled: (isScheduled) =>
    mutex.runExclusive(() =>
      isScheduled
        ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK_NAME),
    ),
};
