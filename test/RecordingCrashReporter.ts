import type { CrashReporter } from "@/domain/ports/CrashReporter";

/** Records everything that it is given, whether or not reporting has started. */
export class RecordingCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];
  /** The most recent 100, as Sentry keeps them. */
  breadcrumbs: string[] = [];
  /** Null while reporting is off. */
  getPrivateTexts: (() => string[]) | null = null;

  startReporting(getPrivateTexts: () => string[]): void {
    this.getPrivateTexts = getPrivateTexts;
  }

  stopReporting(): void {
    this.getPrivateTexts = null;
  }

  reportError(error: unknown): void {
    this.errors.push(error);
  }

  addBreadcrumb(message: string): void {
    this.breadcrumbs = [...this.breadcrumbs, message].slice(-100);
  }
}
