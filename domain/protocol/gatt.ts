export const SERVICE_UUID = "b3800001-ff6a-4fe1-95b4-dbd9babafeed";

export const CHARACTERISTIC_UUIDS = {
  command: "b3800002-ff6a-4fe1-95b4-dbd9babafeed",
  status: "b3800003-ff6a-4fe1-95b4-dbd9babafeed",
  pair: "b3800004-ff6a-4fe1-95b4-dbd9babafeed",
} as const;

export const ATT_HEADER_BYTES = 3;
/** One value is one message: the protocol has no fragmentation. */
export const MAX_VALUE_BYTES = 182;
export const MIN_MTU = MAX_VALUE_BYTES + ATT_HEADER_BYTES;
