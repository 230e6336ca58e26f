export const WAKE_TASK = 'check-received-maps';

/** The system wakes the process, so this is where it finds the services that are running in it, if any. */
export const runningChecks = new Set<() => Promise<void>>();
