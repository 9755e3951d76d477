import base64 from "base-64";

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

export function encodeUtf8(text: string): Uint8Array {
  return textEncoder.encode(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
  return textDecoder.decode(bytes);
}

export function encodeBase64(bytes: Uint8Array): string {
  return base64.encode(String.fromCharCode(...bytes));
}

/** Throws if `text` is not base64. */
export function decodeBase64(text: string): Uint8Array {
  return Uint8Array.from(base64.decode(text), (character) =>
    character.charCodeAt(0),
  );
}
