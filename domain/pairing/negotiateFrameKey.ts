import type { PairingChannel } from "@/domain/pairing/PairingChannel";
import { PairingError } from "@/domain/pairing/PairingError";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";
import {
  derivePairingSecrets,
  derivePublicKey,
  generatePrivateKey,
} from "@/domain/protocol/cpace";

/** The phone's side of the five pairing steps. Resolves only after the module's MAC is verified. */
export async function negotiateFrameKey(
  channel: PairingChannel,
  crypto: CryptoProvider,
  code: string,
): Promise<Uint8Array> {
  const { sid } = await channel.receiveMessage("hello");
  const privateKey = generatePrivateKey(crypto);
  const phonePublicKey = derivePublicKey(code, sid, privateKey);

  channel.sendMessage({ t: "key", pub: phonePublicKey });
  const { pub: modulePublicKey } = await channel.receiveMessage("key");
  const isReflection = crypto.areBytesEqual(modulePublicKey, phonePublicKey);
  if (isReflection) throw new PairingError({ reason: "untrustedModule" });
  const sharedSecret = computeSharedSecret(crypto, privateKey, modulePublicKey);
  const secrets = derivePairingSecrets(crypto, {
    sid,
    sharedSecret,
    phonePublicKey,
    modulePublicKey,
  });

  channel.sendMessage({ t: "confirm", mac: secrets.phoneMac });
  const { mac } = await channel.receiveMessage("confirm");
  if (!crypto.areBytesEqual(mac, secrets.moduleMac))
    throw new PairingError({ reason: "untrustedModule" });
  return secrets.frameKey;
}

function computeSharedSecret(
  crypto: CryptoProvider,
  privateKey: Uint8Array,
  modulePublicKey: Uint8Array,
): Uint8Array {
  try {
    return crypto.computeSharedSecret(privateKey, modulePublicKey);
  } catch {
    // `modulePublicKey` is not on the curve.
    throw new PairingError({ reason: "untrustedModule" });
  }
}
