export const pairing = {
  scan: {
    scanning: "Looking for your car",
    remaining: "{{seconds}} s left",
    finished: "Choose your module",
    finishedCaption: "Search finished",
    scanAgain: "Search again",
    nearby: "Nearby",
    unnamedModule: "Car module",
    savedModule: "{{moduleName}} · {{distance}}",
    distances: {
      veryClose: "Very close",
      close: "Close",
      further: "Further away",
      far: "Far away",
    },
  },
  scanProblems: {
    timeout: {
      title: "No module found — check the car's ignition power",
      body: "Stand next to the car and try again.",
    },
    bluetoothOff: {
      title: "Bluetooth is off",
      body: "Switch it on and the search starts by itself.",
    },
    locationRequired: {
      title: "Location is needed",
      body: "This version of Android only finds Bluetooth devices while location is allowed and switched on.",
      action: "Turn on location",
    },
    scanFailed: {
      title: "Couldn’t search",
      body: "Wait half a minute and try again. If it keeps happening, switch Bluetooth off and on.",
    },
  },
  form: {
    title: "Enter the code",
    body: "The 6 digits printed on the module.",
    code: "Pairing code",
    codeIncomplete: "Enter all 6 digits.",
    plate: "Plate (optional)",
    platePlaceholder: "AB12 CDE",
    updatesVehicle: "{{name}} keeps its history and settings.",
    submit: "Pair car",
    pending: "Pairing…",
    lockedOut: "Try again in {{countdown}}",
  },
  discard: {
    title: "Stop pairing?",
    body: "What you entered won’t be saved.",
    confirm: "Stop pairing",
    cancel: "Keep going",
  },
  wrongCode: "Code incorrect",
  remainingAttempts_one: "{{count}} try left",
  remainingAttempts_other: "{{count}} tries left",
  failures: {
    lockedOut: {
      title: "Too many wrong codes",
      body: "Check the label on the module while you wait.",
    },
    ignitionOff: {
      title: "The ignition is off",
      body: "Switch it on, then try again.",
    },
    bluetoothUnavailable: {
      title: "Bluetooth isn’t available",
      body: "Switch it on and allow Fobless to use it.",
    },
    unsupportedLink: {
      title: "This phone can’t connect",
      body: "The module needs Bluetooth 5.0 or newer. Try a newer phone.",
    },
    linkLost: {
      title: "The connection dropped",
      body: "Stay next to the car and try again.",
    },
    timeout: {
      title: "The module didn’t answer",
      body: "Move closer to the car and try again.",
    },
    untrustedModule: {
      title: "Couldn’t verify this module",
      body: "Check that its name matches the label in your car.",
    },
    storageFailed: {
      title: "Couldn’t save the key",
      body: "Check that your phone has free space, then try again.",
    },
  },
} as const;
