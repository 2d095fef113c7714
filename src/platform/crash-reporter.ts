export interface CrashReporter {
  /** Never throws. A report that cannot be sent is dropped. */
  reportError: (error: unknown) => void;
}
