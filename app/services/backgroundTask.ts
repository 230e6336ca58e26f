import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createServices, type Services } from './createServices';
import { runningChecks, WAKE_TASK } from './device/wakes';
import { reportUnexpected } from './errors';

/** Checks the received maps, through the running app if there is one and through short-lived services if not. */
export async function answerWake(
  running: typeof runningChecks,
  create: () => Services,
): Promise<BackgroundTaskResult> {
  const services = running.size === 0 ? create() : null;
  try {
    await services?.start();
    await Promise.all([...running].map((check) => check()));
    return BackgroundTaskResult.Success;
  } catch (error) {
    reportUnexpected(error);
    return BackgroundTaskResult.Failed;
  } finally {
    await services?.stop();
  }
}

// At import, because the system may start the app for this task alone, with no screen.
defineTask(WAKE_TASK, () => answerWake(runningChecks, createServices));
