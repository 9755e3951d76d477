/** Records and sends nothing before `startReporting` or after `stopReporting`. */
export interface CrashReporter {
  /** `getPrivateTexts` lists the plates, names and notes to redact, which no pattern identifies. */
  startReporting(getPrivateTexts: () => string[]): void;
  stopReporting(): void;
  reportError(error: unknown): void;
  addBreadcrumb(message: string): void;
}
