import type * as Sentry from "@sentry/react-native";
import { SECOND_MS } from "@/core/durations";
import type { AppInfo } from "@/domain/ports/AppInfo";
import type { CrashReporter } from "@/domain/ports/CrashReporter";
import {
  scrubBreadcrumb,
  scrubEvent,
} from "@/infrastructure/diagnostics/scrubEvent";

type SentryLibrary = Pick<
  typeof Sentry,
  "init" | "captureException" | "addBreadcrumb" | "getIsolationScope"
>;

interface SentryOptions {
  /** Called on first consent, so that the SDK is not evaluated without it. */
  loadSentry: () => Promise<SentryLibrary>;
  dsn: string | null;
  appInfo: AppInfo;
}

/**
 * Initialises the SDK once and enforces consent in its hooks, because
 * `Sentry.close()` would first send the events that are being processed.
 */
export class SentryCrashReporter implements CrashReporter {
  private sentry: Promise<SentryLibrary> | null = null;
  /** Null without consent. */
  private getPrivateTexts: (() => string[]) | null = null;
  private consentTimeMs = 0;
  /** Includes the texts of cars that have since been renamed or deleted. */
  private readonly privateTexts = new Set<string>();

  constructor(private readonly options: SentryOptions) {}

  startReporting(getPrivateTexts: () => string[]): void {
    const { dsn } = this.options;
    if (!dsn) return;
    this.getPrivateTexts = getPrivateTexts;
    this.consentTimeMs = Date.now();
    this.sentry ??= this.initialiseSentry(dsn);
  }

  stopReporting(): void {
    this.callSentry((sentry) => sentry.getIsolationScope().clearBreadcrumbs());
    this.getPrivateTexts = null;
  }

  reportError(error: unknown): void {
    this.callSentry((sentry) => sentry.captureException(error));
  }

  addBreadcrumb(message: string): void {
    this.callSentry((sentry) => sentry.addBreadcrumb({ message }));
  }

  private callSentry(call: (sentry: SentryLibrary) => unknown): void {
    if (this.getPrivateTexts) void this.sentry?.then(call);
  }

  private async initialiseSentry(dsn: string): Promise<SentryLibrary> {
    const { loadSentry, appInfo } = this.options;
    const sentry = await loadSentry();
    sentry.init({
      dsn,
      release: `fobless@${appInfo.version}`,
      dist: appInfo.platform,
      // The native SDK bypasses `beforeSend` and caches events while offline.
      enableNative: false,
      // Sessions and client reports bypass `beforeSend` too.
      enableAutoSessionTracking: false,
      sendClientReports: false,
      beforeSend: (event) =>
        this.predatesConsent(event)
          ? null
          : this.scrubOrDrop(event, scrubEvent),
      beforeBreadcrumb: (breadcrumb) =>
        this.scrubOrDrop(breadcrumb, scrubBreadcrumb),
    });
    return sentry;
  }

  /** The SDK processes events asynchronously, so consent can be given after the capture. */
  private predatesConsent({ timestamp = 0 }: Sentry.ErrorEvent): boolean {
    return timestamp < this.consentTimeMs / SECOND_MS;
  }

  private scrubOrDrop<Item>(
    item: Item,
    scrubItem: (item: Item, privateTexts: string[]) => Item,
  ): Item | null {
    if (!this.getPrivateTexts) return null;
    try {
      for (const text of this.getPrivateTexts()) this.privateTexts.add(text);
      return scrubItem(item, [...this.privateTexts]);
    } catch {
      // If `beforeBreadcrumb` throws, the SDK keeps the unscrubbed breadcrumb.
      return null;
    }
  }
}
