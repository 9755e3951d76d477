import {
  isFiniteNumber,
  isUint32,
  type JsonObject,
  parseJsonObject,
} from "@/core/json";

/** A phone message before `seq` and `ts` are assigned. */
export interface ModuleRequest {
  cmd: string;
  args: JsonObject;
}

export type ReplyMessage =
  | { type: "reply"; seq: number; ok: true }
  | { type: "reply"; seq: number; ok: false; err: string };

export interface SyncReplyMessage {
  type: "syncReply";
  seq: number;
  id: string;
  rx: number;
  tx: number;
}

export interface StateMessage {
  type: "state";
  seq?: number;
  locked: boolean;
  engine: boolean;
  lights: boolean;
  doors: boolean;
  bv: number;
  cabin: number;
  fuel?: number;
}

export interface EventMessage {
  type: "event";
  seq?: number;
  e: string;
  ts?: number;
}

export type ModuleMessage =
  ReplyMessage | SyncReplyMessage | StateMessage | EventMessage;

/** Returns null for a malformed message, an unknown type or a reflected phone message. */
export function parseModuleMessage(
  plaintext: Uint8Array,
): ModuleMessage | null {
  const json = parseJsonObject(plaintext);
  if (json === null) return null;
  if (json.t === "state") return parseState(json);
  if (json.t === "event") return parseEvent(json);
  return json.t === undefined ? parseReply(json) : null;
}

function parseReply({
  seq,
  ok,
  err,
  id,
  rx,
  tx,
}: JsonObject): ReplyMessage | SyncReplyMessage | null {
  if (!isUint32(seq)) return null;
  if (ok === false && typeof err === "string")
    return { type: "reply", seq, ok, err };
  if (ok !== true) return null;
  if (typeof id === "string" && isUint32(rx) && isUint32(tx)) {
    return { type: "syncReply", seq, id, rx, tx };
  }
  return { type: "reply", seq, ok };
}

function parseState(json: JsonObject): StateMessage | null {
  const { seq, locked, engine, lights, doors, bv, cabin, fuel } = json;
  const isValid =
    (seq === undefined || isUint32(seq)) &&
    typeof locked === "boolean" &&
    typeof engine === "boolean" &&
    typeof lights === "boolean" &&
    typeof doors === "boolean" &&
    isFiniteNumber(bv) &&
    isFiniteNumber(cabin) &&
    (fuel === undefined || isFiniteNumber(fuel));
  return isValid
    ? { type: "state", seq, locked, engine, lights, doors, bv, cabin, fuel }
    : null;
}

function parseEvent({ seq, e, ts }: JsonObject): EventMessage | null {
  const isValid =
    (seq === undefined || isUint32(seq)) &&
    typeof e === "string" &&
    (ts === undefined || isUint32(ts));
  return isValid ? { type: "event", seq, e, ts } : null;
}
