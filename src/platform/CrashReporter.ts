// PLACEHOLDER
export type CrashReporter = object;
