/** Never throws, and sends nothing that a user typed or read. */
export type CrashReporter = (error: unknown) => void;
