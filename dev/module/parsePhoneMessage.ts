import { isJsonObject, isUint32, parseJsonObject } from "@/core/json";
import type { ModuleRequest } from "@/domain/protocol/messages";

export interface PhoneMessage extends ModuleRequest {
  seq: number;
  ts: number;
}

/** Returns null for a malformed message or a reflected module message. */
export function parsePhoneMessage(plaintext: Uint8Array): PhoneMessage | null {
  const { seq, cmd, args, ts } = parseJsonObject(plaintext) ?? {};
  const isValid =
    isUint32(seq) &&
    typeof cmd === "string" &&
    isJsonObject(args) &&
    isUint32(ts);
  return isValid ? { seq, cmd, args, ts } : null;
}
