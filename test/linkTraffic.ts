import { decodeBase64 } from "@/core/encoding";
import type { Interceptor, Packet } from "@/dev/link/Interceptor";
import {
  type PhoneMessage,
  parsePhoneMessage,
} from "@/dev/module/parsePhoneMessage";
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

/** Returns a live list of the messages that the phone writes to `simulatedModule`, decrypted. */
export function recordRequests(environment: TestEnvironment): PhoneMessage[] {
  const { crypto, simulatedModule } = environment;
  const requests: PhoneMessage[] = [];
  interceptFrames(environment, "toModule", (packet) => {
    const { key } = simulatedModule.store.getState();
    const plaintext =
      key && decryptFrame(crypto, decodeBase64(key), packet.value);
    const request = plaintext && parsePhoneMessage(plaintext);
    if (request) requests.push(request);
    return [packet];
  });
  return requests;
}
