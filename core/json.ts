import { decodeUtf8, encodeUtf8 } from "@/core/encoding";

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function isFiniteNumber(value: unknown): value is number {
  return Number.isFinite(value);
}

export function isUint32(value: unknown): value is number {
  return (
    isFiniteNumber(value) &&
    Number.isInteger(value) &&
    value >= 0 &&
    value < 2 ** 32
  );
}

export function encodeJson(value: object): Uint8Array {
  return encodeUtf8(JSON.stringify(value));
}

/** Returns null unless `bytes` is the UTF-8 text of a JSON object. */
export function parseJsonObject(bytes: Uint8Array): JsonObject | null {
  try {
    const value: unknown = JSON.parse(decodeUtf8(bytes));
    return isJsonObject(value) ? value : null;
  } catch {
    return null;
  }
}
