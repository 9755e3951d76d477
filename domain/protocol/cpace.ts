// CPace, suite CPACE-P256_XMD:SHA-256_SSWU_NU_-SHA256, with the phone as initiator.
import { p256, p256_hasher } from "@noble/curves/nist.js";
import { bytesToNumberBE, concatBytes } from "@noble/curves/utils.js";
import { encodeUtf8 } from "@/core/encoding";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";

const DSI = "CPaceP256_XMD:SHA-256_SSWU_NU_";
const CHANNEL_ID = "fobless-pairing-v1";
const FRAME_KEY_INFO = "fobless-frame-key-v1";
const FRAME_KEY_BYTES = 32;
/** Pads the DSI and the code to one SHA-256 block. */
const ZERO_PADDING = new Uint8Array(25);
/** 16 bytes more than a scalar, so that reducing it has negligible bias. */
const PRIVATE_KEY_SEED_BYTES = 48;

interface PairingTranscript {
  sid: Uint8Array;
  sharedSecret: Uint8Array;
  phonePublicKey: Uint8Array;
  modulePublicKey: Uint8Array;
}

export interface PairingSecrets {
  phoneMac: Uint8Array;
  moduleMac: Uint8Array;
  frameKey: Uint8Array;
}

export function generatePrivateKey(crypto: CryptoProvider): Uint8Array {
  return p256.utils.randomSecretKey(
    crypto.generateRandomBytes(PRIVATE_KEY_SEED_BYTES),
  );
}

export function deriveGenerator(code: string, sid: Uint8Array) {
  return p256_hasher.encodeToCurve(
    concatLengthPrefixed(DSI, code, ZERO_PADDING, CHANNEL_ID, sid),
    {
      DST: `${DSI}_DST`,
    },
  );
}

/** Returns a 65-byte uncompressed point. */
export function derivePublicKey(
  code: string,
  sid: Uint8Array,
  privateKey: Uint8Array,
): Uint8Array {
  return deriveGenerator(code, sid)
    .multiply(bytesToNumberBE(privateKey))
    .toBytes(false);
}

export function derivePairingSecrets(
  crypto: CryptoProvider,
  { sid, sharedSecret, phonePublicKey, modulePublicKey }: PairingTranscript,
): PairingSecrets {
  const isk = crypto.computeSha256(
    concatLengthPrefixed(
      `${DSI}_ISK`,
      sid,
      sharedSecret,
      phonePublicKey,
      "",
      modulePublicKey,
      "",
    ),
  );
  const macKey = crypto.computeSha256(
    concatBytes(encodeUtf8("CPaceMac"), sid, isk),
  );
  const computeMac = (publicKey: Uint8Array) =>
    crypto.computeHmacSha256(macKey, concatLengthPrefixed(publicKey, ""));
  return {
    phoneMac: computeMac(phonePublicKey),
    moduleMac: computeMac(modulePublicKey),
    frameKey: crypto.deriveHkdfSha256(
      isk,
      sid,
      encodeUtf8(FRAME_KEY_INFO),
      FRAME_KEY_BYTES,
    ),
  };
}

function concatLengthPrefixed(...fields: (string | Uint8Array)[]): Uint8Array {
  const parts = fields.flatMap((field) => {
    const bytes = typeof field === "string" ? encodeUtf8(field) : field;
    return [Uint8Array.of(bytes.length), bytes];
  });
  return concatBytes(...parts);
}
