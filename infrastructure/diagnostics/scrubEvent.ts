import type { Breadcrumb, ErrorEvent, Exception } from "@sentry/react-native";
import { REDACTED, redactText } from "@/infrastructure/diagnostics/redactText";

/** Bounds the recursion, because console breadcrumbs can hold cyclic objects. */
const MAX_DEPTH = 6;
const SECRET_FIELD_PATTERN =
  /(key|code|plate|note|lat|lng|latitude|longitude)$/i;

type PrivateTexts = readonly string[];

/** An empty `privateTexts` may mean that the cars have not loaded, so no free text is safe. */
function scrubText(text: string, privateTexts: PrivateTexts): string {
  return privateTexts.length === 0 ? REDACTED : redactText(text, privateTexts);
}

/** Bytes or a coordinate pair. Sentry normalises a Uint8Array to an object with index keys. */
function isNumberList(value: object): boolean {
  return (
    0 in value &&
    1 in value &&
    typeof value[0] === "number" &&
    typeof value[1] === "number"
  );
}

function scrubValue(
  value: unknown,
  privateTexts: PrivateTexts,
  depth: number,
): unknown {
  if (value === null || value === undefined || typeof value === "boolean")
    return value;
  if (typeof value === "string") return scrubText(value, privateTexts);
  if (typeof value === "number") {
    return redactText(String(value), privateTexts) === String(value)
      ? value
      : REDACTED;
  }
  if (typeof value !== "object" || depth >= MAX_DEPTH || isNumberList(value))
    return REDACTED;
  if (Array.isArray(value)) {
    return value.map((item) => scrubValue(item, privateTexts, depth + 1));
  }
  return Object.fromEntries(
    Object.entries(value).map(([name, field]) => [
      redactText(name, privateTexts),
      SECRET_FIELD_PATTERN.test(name)
        ? REDACTED
        : scrubValue(field, privateTexts, depth + 1),
    ]),
  );
}

/** Sentry accepts a string for any value of its free-form records, so the type still holds. */
function scrubRecord<Fields extends object | undefined>(
  fields: Fields,
  privateTexts: PrivateTexts,
): Fields {
  return scrubValue(fields, privateTexts, 0) as Fields;
}

function scrubException(
  { type, value, mechanism, stacktrace }: Exception,
  privateTexts: PrivateTexts,
): Exception {
  return {
    type: type && redactText(type, privateTexts),
    value: value && scrubText(value, privateTexts),
    mechanism: mechanism && { ...mechanism, data: undefined },
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.map((frame) => ({
        ...frame,
        vars: undefined,
      })),
    },
  };
}

export function scrubBreadcrumb(
  breadcrumb: Breadcrumb,
  privateTexts: PrivateTexts,
): Breadcrumb {
  return {
    ...breadcrumb,
    message: breadcrumb.message && scrubText(breadcrumb.message, privateTexts),
    data: scrubRecord(breadcrumb.data, privateTexts),
  };
}

/** Copies only the fields named here, which leaves out `user`, `request` and any that the SDK adds. */
export function scrubEvent(
  event: ErrorEvent,
  privateTexts: PrivateTexts,
): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    message: event.message && scrubText(event.message, privateTexts),
    exception: event.exception && {
      values: event.exception.values?.map((exception) =>
        scrubException(exception, privateTexts),
      ),
    },
    extra: scrubRecord(event.extra, privateTexts),
    // Trace ids match the hex key pattern, and a redacted id is invalid.
    contexts: scrubRecord(
      { ...event.contexts, trace: undefined },
      privateTexts,
    ),
    tags: scrubRecord(event.tags, privateTexts),
    breadcrumbs: event.breadcrumbs?.map((breadcrumb) =>
      scrubBreadcrumb(breadcrumb, privateTexts),
    ),
  };
}
