// Fails any test that prints a warning or an error, such as React's.
const CONSOLE_METHODS = ["error", "warn"] as const;
const printedMessages: unknown[][] = [];

for (const method of CONSOLE_METHODS) {
  console[method] = (...message) => printedMessages.push(message);
}

afterEach(() => expect(printedMessages.splice(0)).toEqual([]));
