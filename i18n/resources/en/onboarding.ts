export const onboarding = {
  appName: "Fobless",
  welcome: {
    title: "Your phone is\nyour car key.",
    start: "Get started",
  },
  features: {
    proximity: {
      title: "Walk up, get in",
      body: "It unlocks as you arrive and locks as you leave.",
    },
    status: {
      title: "Know how your car is",
      body: "Battery, temperature and where you parked.",
    },
    privacy: {
      title: "No account",
      body: "Your key and your history stay on this phone.",
    },
  },
  progress: "Step {{stepNumber}} of {{stepCount}}",
  steps: {
    bluetooth: {
      title: "Connect to\nyour car",
      body: "Allow Bluetooth, so Fobless can lock, unlock and start your car. No internet is needed.",
    },
    location: {
      title: "Remember where\nyou parked",
      body: "Allow location, so Fobless can save where you left your car and lead you back to it.",
    },
    backgroundLocation: {
      title: "Leave your phone\nin your pocket",
      body: "Choose “Always” for location, so your car can unlock and lock while Fobless is not on screen.",
    },
    notifications: {
      title: "Know when your\ncar needs you",
      body: "Allow notifications, to hear of a low battery, a hot interior or an attempt to get in.",
    },
  },
  bluetoothRequired: "Your key only works with Bluetooth.",
  bluetoothRefused: {
    title: "Bluetooth is needed",
    body: "Fobless can’t reach your car without it. Allow Bluetooth in Settings, then come back.",
  },
  unsupportedPhone: {
    title: "Phone not supported",
    body: "Fobless needs Bluetooth 5.0 or newer. Install it on a newer phone to pair your car.",
  },
} as const;
