import { decodeBase64 } from "@/core/encoding";
import type { Interceptor, Packet } from "@/dev/link/Interceptor";
import {
  type PhoneMessage,
  parsePhoneMessage,
} from "@/dev/module/parsePhoneMessage";
import type { SimulatedModule } from "@/dev/module/SimulatedModule";
import type { CryptoProvider } from "@/domain/ports/CryptoProvider";
import { decryptFrame, isFrame } from "@/domain/protocol/frames";
import type { TestEnvironment } from "@/test/createTestEnvironment";

/** Applies `interceptor` to the encrypted frames of one direction. Challenges pass unchanged. */
export function interceptFrames(
  { link }: TestEnvironment,
  direction: Packet["direction"],
  interceptor: Interceptor,
): void {
  link.setInterceptor((packet) =>
    packet.direction === direction && isFrame(packet.value)
      ? interceptor(packet)
      : [packet],
  );
}

/** Delivers only the module's next frame, so that a reply arrives without the state frame behind it. */
export function dropFramesAfterReply(environment: TestEnvironment): void {
  let frameCount = 0;
  interceptFrames(environment, "toPhone", (packet) => {
    frameCount += 1;
    return frameCount === 1 ? [packet] : [];
  });
}

/** Returns null unless `frame` is a phone message under the module's current key. */
export function decryptRequest(
  crypto: CryptoProvider,
  simulatedModule: SimulatedModule,
  frame: Uint8Array,
): PhoneMessage | null {
  const { key } = simulatedModule.store.getState();
  const plaintext = key && decryptFrame(crypto, decodeBase64(key), frame);
  return plaintext ? parsePhoneMessage(plaintext) : null;
}

/** Returns a live list of the messages that the phone writes to `simulatedModule`. */
export function recordRequests(environment: TestEnvironment): PhoneMessage[] {
  const { crypto, simulatedModule } = environment;
  const requests: PhoneMessage[] = [];
  interceptFrames(environment, "toModule", (packet) => {
    const request = decryptRequest(crypto, simulatedModule, packet.value);
    if (request) requests.push(request);
    return [packet];
  });
  return requests;
}
