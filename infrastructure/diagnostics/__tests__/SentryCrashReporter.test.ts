import { setImmediate as flushPromises } from "node:timers/promises";
import { describe, expect, it, vi } from "vitest";
import { SECOND_MS } from "@/core/durations";
import { SentryCrashReporter } from "@/infrastructure/diagnostics/SentryCrashReporter";

const getPrivateTexts = () => ["Blue hatch"];

class FakeSentry {
  options = null;
  breadcrumbs = [];
  sentEvents = [];

  init(options) {
    this.options = options;
  }

  getIsolationScope() {
    return { clearBreadcrumbs: () => this.breadcrumbs.splice(0) };
  }

  addBreadcrumb(breadcrumb) {
    const result = this.options.beforeBreadcrumb(breadcrumb);
    if (result) this.breadcrumbs.push(result);
  }

  captureException(error: Error, captureTimeMs = Date.now()) {
    const result = this.options.beforeSend({
      timestamp: captureTimeMs / SECOND_MS,
      message: error.message,
      breadcrumbs: this.breadcrumbs,
    });
    if (result) this.sentEvents.push(result);
  }
}

function createFixture(dsn: string | null = "https://public@sentry.invalid/1") {
  const sentry = new FakeSentry();
  const loadSentry = vi.fn(async () => sentry);
  const reporter = new SentryCrashReporter({
    loadSentry,
    dsn,
    appInfo: { version: "1.0.0", platform: "ios" },
  });
  return { sentry, loadSentry, reporter };
}

async function createStartedFixture(getTexts = getPrivateTexts) {
  const fixture = createFixture();
  fixture.reporter.startReporting(getTexts);
  await flushPromises();
  return fixture;
}

describe("SentryCrashReporter", () => {
  it("does not load the SDK without consent", () => {
    const { reporter, loadSentry } = createFixture();

    reporter.addBreadcrumb("connected");
    reporter.reportError(new Error("failed"));
    reporter.stopReporting();

    expect(loadSentry).not.toHaveBeenCalled();
  });

  it("does not load the SDK without a DSN", () => {
    const { reporter, loadSentry } = createFixture(null);

    reporter.startReporting(getPrivateTexts);

    expect(loadSentry).not.toHaveBeenCalled();
  });

  it("disables the native SDK", async () => {
    const { sentry } = await createStartedFixture();

    expect(sentry.options.enableNative).toBe(false);
  });

  it("sends a scrubbed event for an error reported while the SDK loads", async () => {
    const { reporter, sentry } = createFixture();
    reporter.startReporting(getPrivateTexts);

    reporter.reportError(new Error("cannot save Blue hatch"));
    await flushPromises();

    expect(sentry.sentEvents).toMatchObject([
      { message: "cannot save [redacted]" },
    ]);
  });

  it("drops an unhandled error directly after stopReporting", async () => {
    const { reporter, sentry } = await createStartedFixture();

    reporter.stopReporting();
    sentry.captureException(new Error("unhandled"));

    expect(sentry.sentEvents).toEqual([]);
  });

  it("drops an event captured while stopped but processed after a restart", async () => {
    const { reporter, sentry } = await createStartedFixture();
    reporter.stopReporting();
    const captureTimeMs = Date.now() - 1;

    reporter.startReporting(getPrivateTexts);
    sentry.captureException(new Error("unhandled"), captureTimeMs);

    expect(sentry.sentEvents).toEqual([]);
  });

  it("restarts without the earlier breadcrumbs", async () => {
    const { reporter, sentry } = await createStartedFixture();
    sentry.addBreadcrumb({ message: "before the stop" });
    reporter.stopReporting();
    await flushPromises();
    sentry.addBreadcrumb({ message: "while stopped" });

    reporter.startReporting(getPrivateTexts);
    sentry.captureException(new Error("failed"));

    expect(sentry.sentEvents).toMatchObject([{ breadcrumbs: [] }]);
  });

  it("still redacts a car's previous name", async () => {
    const getTexts = vi.fn(getPrivateTexts);
    const { sentry } = await createStartedFixture(getTexts);
    sentry.addBreadcrumb({ message: "connected" });
    getTexts.mockReturnValue(["Red van"]);

    sentry.captureException(new Error("Blue hatch"));

    expect(sentry.sentEvents).toMatchObject([{ message: "[redacted]" }]);
  });

  it("drops an event if getPrivateTexts throws", async () => {
    const { sentry } = await createStartedFixture(() => {
      throw new Error("store unavailable");
    });

    sentry.captureException(new Error("Blue hatch"));

    expect(sentry.sentEvents).toEqual([]);
  });
});
