export const REDACTED = "[redacted]";

const SECRET_PATTERNS = {
  hexKey: /[\da-f]{16,}/gi,
  base64Key: /[\w+/%-]{32,}={0,2}/g,
  /** `[12, 255, …]`, `0x0c 0xff …` or `0c:ff:…`, which includes MAC addresses. */
  byteList: /\b(?:(?:0x)?[\da-f]{1,3}[\s,:-]+){5,}(?:0x)?[\da-f]{1,3}\b/gi,
  /** `JSON.stringify` of a Uint8Array: `{"0":12,"1":255,…}`. */
  indexedByteList: /(?:[\\"']*\b\d{1,3}[\\"']*:\s*\d{1,3}\b[\s,]*){6,}/g,
  pairingCode: /(?<!\d)\d{3}[ -]?\d{3}(?!\d)/g,
  coordinate: /-?\d{1,3}\.\d{3,}/g,
  /** A British plate that is typed but not yet saved, and so not among the private texts. */
  plate: /\b[a-z]{2}\d{2} ?[a-z]{3}\b/gi,
};

function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
}

/** Matches `privateText` as it is, in JSON and in a URL, in any case and with any spacing. */
function createPrivateTextPatterns(privateText: string): RegExp[] {
  const encodings = [
    privateText,
    JSON.stringify(privateText).slice(1, -1),
    encodeURIComponent(privateText),
  ];
  return encodings.map((encoding) => {
    const words = encoding.split(/[\s-]+/).filter(Boolean);
    return new RegExp(words.map(escapeRegExp).join("[\\s-]*"), "gi");
  });
}

/**
 * Removes keys, pairing codes, coordinates and `privateTexts`. All patterns match
 * the original text, because one replacement could split another pattern's match.
 */
export function redactText(
  text: string,
  privateTexts: readonly string[],
): string {
  const patterns = [
    ...Object.values(SECRET_PATTERNS),
    ...privateTexts.flatMap(createPrivateTextPatterns),
  ];
  const isSecret = new Array<boolean>(text.length).fill(false);
  for (const pattern of patterns) {
    for (const match of text.matchAll(pattern)) {
      isSecret.fill(true, match.index, match.index + match[0].length);
    }
  }

  let redactedText = "";
  for (let index = 0; index < text.length; index++) {
    if (!isSecret[index]) redactedText += text[index];
    else if (!isSecret[index - 1]) redactedText += REDACTED;
  }
  return redactedText;
}
