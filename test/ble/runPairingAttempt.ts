import {
  derivePairingSecrets,
  derivePublicKey,
  generatePrivateKey,
} from "@/domain/protocol/cpace";
import {
  encodePairingMessage,
  type PairingMessage,
  parsePairingMessage,
} from "@/domain/protocol/pairingMessages";
import type { RadioFixture } from "@/test/ble/createRadioFixture";

/** Connects and subscribes to Pair. */
export async function openPairingChannel(fixture: RadioFixture) {
  const connection = await fixture.openConnection("pairing");
  const values = await fixture.recordValues(connection, "pair");
  const getMessages = () => values.map(parsePairingMessage);

  /** Resolves with the module's latest message. */
  async function sendMessage(message: PairingMessage) {
    await fixture.completeOperation(
      connection.writeCharacteristic("pair", encodePairingMessage(message)),
    );
    return getMessages().at(-1);
  }

  return { connection, getMessages, sendMessage };
}

/** Plays the phone's side of one attempt, up to the module's `confirm` or its first error. */
export async function runPairingAttempt(
  fixture: RadioFixture,
  code = fixture.simulatedModule.code,
) {
  const { crypto } = fixture;
  const { connection, getMessages, sendMessage } =
    await openPairingChannel(fixture);
  try {
    const [hello] = getMessages();
    if (hello?.t !== "hello") return { lastMessage: hello };

    const privateKey = generatePrivateKey(crypto);
    const phonePublicKey = derivePublicKey(code, hello.sid, privateKey);
    const reply = await sendMessage({ t: "key", pub: phonePublicKey });
    if (reply?.t !== "key") return { lastMessage: reply };

    const secrets = derivePairingSecrets(crypto, {
      sid: hello.sid,
      sharedSecret: crypto.computeSharedSecret(privateKey, reply.pub),
      phonePublicKey,
      modulePublicKey: reply.pub,
    });
    const lastMessage = await sendMessage({
      t: "confirm",
      mac: secrets.phoneMac,
    });
    return { lastMessage, secrets };
  } finally {
    connection.closeConnection();
  }
}
