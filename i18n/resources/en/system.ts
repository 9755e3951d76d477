/** Texts that the OS displays on the app's behalf. */
export const system = {
  alertChannelName: "Car alerts",
  service: {
    title: "Your key is ready",
    body: "Fobless is keeping in touch with your car.",
  },
  authentication: {
    startEngine: "Confirm it’s you to start the engine",
    disableConfirmation: "Confirm it’s you to turn this off",
    cancel: "Cancel",
  },
} as const;
