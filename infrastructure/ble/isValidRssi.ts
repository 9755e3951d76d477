/** iOS reports 127 for an unavailable RSSI, and some Android phones report 0. */
export function isValidRssi(rssi: number | null): rssi is number {
  return rssi !== null && rssi < 0;
}
