export const alertTexts = {
  lowBattery: {
    title: "Battery is low",
    detail: "{{value}} V, below your {{limit}} V limit",
    justBelow: "{{value}} V, just below your limit",
  },
  highCabinTemp: {
    title: "Interior is hot",
    detail: "{{value}}, above your {{limit}} limit",
    justAbove: "{{value}}, just above your limit",
  },
  doorOpenWhileLocked: {
    title: "Door open while locked",
    detail: "Check on your car",
  },
  unauthorisedAttempt: {
    title: "Unauthorised attempt",
    badAuth: "Your car refused a command",
    failedTag: "A message couldn’t be verified",
  },
  unlockedUnattended: {
    title: "Car left unlocked",
    linkLost: "It was unlocked when last seen",
  },
  leftOn: {
    engine: "Engine left running",
    readyMode: "Car left in ready mode",
  },
  doorLeftOpen: "Door left open",
  couldNotLock: "Your car couldn’t lock",
  unattendedFor: "{{minutes}} min with nobody nearby",
} as const;
