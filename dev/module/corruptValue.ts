/** Returns a copy with one bit flipped at `byteIndex`, by default in a frame's tag. */
export function corruptValue(
  value: Uint8Array,
  byteIndex = value.length - 1,
): Uint8Array {
  return value.map((byte, index) => (index === byteIndex ? byte ^ 1 : byte));
}
