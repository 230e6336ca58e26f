import type * as Phone from './crashes';

// Crashlytics has no browser version, so errors go to the console alone.

export const startCrashReports: typeof Phone.startCrashReports = () => undefined;

export const reportError: typeof Phone.reportError = (error) => console.error(error);
