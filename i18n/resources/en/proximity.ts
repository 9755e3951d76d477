export const proximity = {
  title: "Proximity",
  automatic: {
    title: "Unlock and lock automatically",
    locationRequired: "Off: it needs location allowed all the time",
  },
  locationStep: {
    title: "Allow location all the time",
    body: {
      ios: "Proximity works with the phone in your pocket, so choose “Always”. Your position stays on this phone.",
      android:
        "Proximity works with the phone in your pocket, so choose “Allow all the time”. Your position stays on this phone.",
    },
    allow: "Allow location",
    refused: {
      title: "Proximity stays off",
      body: "You can allow it in your phone’s settings.",
    },
  },
  confirmationStep: {
    title: "Keep your phone on you",
    body: "The car locks when it loses your phone, even if the phone is inside with a flat battery. Calibrating takes a minute and helps it unlock on time.",
    calibrate: "Turn on and calibrate",
    skipCalibration: "Turn on without calibrating",
  },
  zone: {
    title: "Don’t unlock at home",
    subtitle: "It still locks as you leave",
    question: "Keep it locked at home?",
    body: "Moving around indoors can look like walking up to the car. Save where you are now, and it won’t unlock by itself within {{radiusM}} m of here. Not at home? You can do this later.",
    save: "Save this place as home",
    decline: "No, unlock at home too",
    locating: "Finding your position…",
    positionRequired: "It’s needed to save this place.",
    noFix: {
      title: "Couldn’t find your position",
      body: "Try again by a window or outside.",
    },
    removal: {
      title: "Unlock at home too?",
      body: "The car could unlock while you’re indoors. To turn this back on, you’ll need to be at home.",
      confirm: "Forget home",
    },
  },
  signal: {
    label: "Signal now",
    unit: "dBm",
    locks: "Locks",
    unlocks: "Unlocks",
    levels: {
      strong: "Near the car",
      medium: "In between",
      weak: "Far from the car",
      unknown: "Measuring",
      disconnected: "Not connected",
    },
  },
  thresholds: {
    unlockRssi: {
      label: "Unlock above",
      decrement: "Unlock further from the car",
      increment: "Unlock closer to the car",
      error: "Too close to the lock level.",
    },
    lockRssi: {
      label: "Lock below",
      decrement: "Lock further from the car",
      increment: "Lock closer to the car",
      error: "Too close to the unlock level.",
    },
    notSaved: "Not saved until they’re more than 10 apart.",
  },
  calibrate: {
    title: "Calibrate",
    subtitle: "Set both for this phone and car",
  },
  keyCheck: {
    title: "Key check",
    accessAllowed: "Bluetooth and location allowed",
    fixLabel: "Fix: {{problem}}",
  },
  problems: {
    keyMissing: {
      title: "This phone has no key",
      body: "Pair with the car again",
    },
    bluetoothOff: {
      title: "Bluetooth is off",
      body: "Your phone can’t reach the car",
    },
    bluetoothRefused: {
      title: "Bluetooth isn’t allowed",
      body: "Your phone can’t reach the car",
    },
    bluetoothUnsupported: {
      title: "This phone can’t be a key",
      body: "It needs Bluetooth 5.0 or newer",
    },
    locationOff: {
      title: "Location is off",
      body: "Your phone can’t tell when you’re home",
    },
    locationRefused: {
      title: "Location isn’t allowed",
      body: "Proximity can’t work without it",
    },
    locationApproximate: {
      title: "Precise location is off",
      body: "Your phone can’t tell when you’re home",
    },
    backgroundLocationRefused: {
      title: "Location is limited",
      body: "Your key needs it all the time",
    },
    batteryOptimised: {
      title: "Battery saving is on",
      body: "It can stop your key in your pocket",
    },
    notificationsRefused: {
      title: "Notifications are blocked",
      body: "You won’t hear if the car can’t lock",
    },
    notificationsDisabled: {
      title: "Notifications are off",
      body: "You won’t hear if the car can’t lock",
    },
  },
  background: {
    title: "Good to know",
    forceQuit: {
      title: "If you close Fobless",
      ios: "Swiping it away stops your key until you open it again.",
      android:
        "After a force stop, or a swipe on some phones, open it to restart your key.",
    },
    reboot: {
      title: "If your phone restarts",
      ios: "Unlock the phone once and your key carries on.",
      android: "Open Fobless once to start your key again.",
    },
  },
} as const;
