export interface Packet {
  moduleId: string;
  direction: "toModule" | "toPhone";
  characteristic: "command" | "status" | "pair";
  value: Uint8Array;
}

interface Delivery {
  value: Uint8Array;
  /** Added to the link's latency. Later values overtake a delayed one. */
  delayMs?: number;
}

/** Returns what to deliver: `[packet]` passes it on, `[]` loses it, `[packet, packet]` duplicates it. */
export type Interceptor = (packet: Packet) => Delivery[];
