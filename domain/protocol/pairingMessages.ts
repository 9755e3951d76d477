import { decodeBase64, encodeBase64 } from "@/core/encoding";
import { encodeJson, isUint32, parseJsonObject } from "@/core/json";

export const SESSION_ID_BYTES = 16;
const PUBLIC_KEY_BYTES = 65;
const MAC_BYTES = 32;

export interface PairingErrorMessage {
  t: "error";
  err: string;
  remainingAttempts?: number;
  retryAfterSeconds?: number;
}

export type PairingMessage =
  | { t: "hello"; sid: Uint8Array }
  | { t: "key"; pub: Uint8Array }
  | { t: "confirm"; mac: Uint8Array }
  | PairingErrorMessage;

export function encodePairingMessage(message: PairingMessage): Uint8Array {
  const fields = Object.entries(message).map(([name, value]) => [
    name,
    value instanceof Uint8Array ? encodeBase64(value) : value,
  ]);
  return encodeJson(Object.fromEntries(fields));
}

/** Returns null for a malformed message or an unknown type. */
export function parsePairingMessage(value: Uint8Array): PairingMessage | null {
  const json = parseJsonObject(value);
  switch (json?.t) {
    case "hello": {
      const sid = parseBytes(json.sid, SESSION_ID_BYTES);
      return sid && { t: "hello", sid };
    }
    case "key": {
      const pub = parseBytes(json.pub, PUBLIC_KEY_BYTES);
      return pub && { t: "key", pub };
    }
    case "confirm": {
      const mac = parseBytes(json.mac, MAC_BYTES);
      return mac && { t: "confirm", mac };
    }
    case "error": {
      const { err, remainingAttempts, retryAfterSeconds } = json;
      if (typeof err !== "string") return null;
      return {
        t: "error",
        err,
        remainingAttempts: isUint32(remainingAttempts)
          ? remainingAttempts
          : undefined,
        retryAfterSeconds: isUint32(retryAfterSeconds)
          ? retryAfterSeconds
          : undefined,
      };
    }
    default:
      return null;
  }
}

function parseBytes(field: unknown, byteCount: number): Uint8Array | null {
  if (typeof field !== "string") return null;
  try {
    const bytes = decodeBase64(field);
    return bytes.length === byteCount ? bytes : null;
  } catch {
    return null;
  }
}
