import { describe, expect, it } from "vitest";
import { REDACTED } from "@/infrastructure/diagnostics/redactText";
import {
  scrubBreadcrumb,
  scrubEvent,
} from "@/infrastructure/diagnostics/scrubEvent";

const PRIVATE_TEXTS = ["Blue hatch", "K9 DOG"];
const SECRETS = `Blue hatch; K9 DOG; 482913; 51.50735; ${"7e".repeat(32)}`;

describe("scrubEvent", () => {
  it.each(
    Object.entries({
      message: SECRETS,
      logentry: { message: SECRETS },
      exception: {
        values: [
          {
            type: SECRETS,
            value: SECRETS,
            mechanism: { type: "generic", data: { detail: SECRETS } },
            stacktrace: { frames: [{ vars: { detail: SECRETS } }] },
          },
        ],
      },
      extra: { nested: [{ [SECRETS]: SECRETS }] },
      contexts: { car: { detail: SECRETS } },
      tags: { detail: SECRETS },
      breadcrumbs: [{ message: SECRETS, data: { arguments: [SECRETS] } }],
      request: { url: SECRETS },
      user: { username: SECRETS },
    }),
  )("leaves no secret in %s", (fieldName, value) => {
    const event = scrubEvent({ [fieldName]: value }, PRIVATE_TEXTS);

    expect(JSON.stringify(event)).not.toMatch(/hatch|DOG|482913|50735|7e7e/);
  });

  it.each([
    ["a Uint8Array", new Uint8Array(32)],
    ["a byte array", new Array(32).fill(7)],
    ["a normalised Uint8Array", { ...new Uint8Array(32) }],
    ["a numeric code", 482913],
    ["a numeric coordinate", -0.12776],
  ])("redacts %s", (_name, value) => {
    const event = scrubEvent({ extra: { value } }, PRIVATE_TEXTS);

    expect(event.extra).toEqual({ value: REDACTED });
  });

  it.each(["lat", "longitude", "pairingCode", "plate", "frameKey"])(
    "redacts any value of a field named %s",
    (fieldName) => {
      const event = scrubEvent({ extra: { [fieldName]: 51 } }, PRIVATE_TEXTS);

      expect(event.extra).toEqual({ [fieldName]: REDACTED });
    },
  );

  it("keeps technical values", () => {
    const extra = {
      attemptCount: 2,
      state: "connecting",
      isRestored: false,
      cause: null,
    };

    expect(scrubEvent({ extra }, PRIVATE_TEXTS).extra).toEqual(extra);
  });

  it("keeps what symbolication needs", () => {
    const frame = {
      filename: "app:///main.jsbundle",
      function: "sendCommand",
      lineno: 1,
      colno: 482913,
    };
    const event = {
      event_id: "7e".repeat(16),
      debug_meta: {
        images: [{ debug_id: "0f8fad5b-d9cb-469f-a165-70867728950e" }],
      },
      exception: {
        values: [{ type: "TypeError", stacktrace: { frames: [frame] } }],
      },
    };

    expect(scrubEvent(event, [])).toMatchObject(event);
  });

  it("redacts all free text until the private texts have loaded", () => {
    const event = scrubEvent({ message: "cannot save Blue hatch" }, []);

    expect(event.message).toBe(REDACTED);
  });
});

describe("scrubBreadcrumb", () => {
  it("truncates cyclic data", () => {
    const data: Record<string, unknown> = {};
    data.parent = data;

    const breadcrumb = scrubBreadcrumb({ data }, PRIVATE_TEXTS);

    expect(JSON.stringify(breadcrumb)).toContain(REDACTED);
  });
});
