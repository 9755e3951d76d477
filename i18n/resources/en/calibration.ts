export const calibration = {
  title: "Calibration",
  progress: "Step {{currentStep}} of {{stepCount}}",
  actions: {
    ready: "Start measuring",
    preparing: "Get ready…",
    measuring: "Measuring…",
  },
  restart: "Start again",
  remainingTime_one: "{{count}} second left",
  remainingTime_other: "{{count}} seconds left",
  notConnected: {
    title: "Your car isn’t connected",
    body: "Move next to it, with Bluetooth on.",
  },
  farDistance: "10 m",
  steps: {
    door: {
      ready: {
        title: "Stand at the door",
        body: "Face the driver’s door. After you start, put your phone where you usually carry it, with the screen left on.",
      },
      preparing: {
        title: "Put your phone away",
        body: "Leave the screen on. It buzzes when measuring starts.",
      },
      measuring: {
        title: "Keep facing the door",
        body: "Stand still until your phone buzzes again, then take it out.",
      },
    },
    far: {
      ready: {
        title: "Walk 10 metres away",
        body: "That’s about 13 steps. Start when you’re there, put your phone away again, and make one slow turn on the spot.",
      },
      preparing: {
        title: "Put your phone away",
        body: "Use the same place as before. Begin turning when it buzzes.",
      },
      measuring: {
        title: "Turn around slowly",
        body: "Make one full turn before your phone buzzes again.",
      },
    },
  },
  result: {
    title: "Calibrated",
    body: "These suit your phone and car.",
    saved: "Calibration saved",
  },
  failures: {
    unusableSignal: {
      title: "Couldn’t tell near from far",
      body: "The signal wasn’t clearly stronger at the door. Try another pocket, such as a front one.",
    },
    linkLost: {
      title: "Connection lost",
      body: "The link dropped before measuring finished. Go back to the car and try another pocket.",
    },
    interrupted: {
      title: "Measuring stopped",
      body: "Keep Fobless open and the screen on while the phone is in your pocket.",
    },
  },
  discard: {
    title: "Leave calibration?",
    body: "Your unlock and lock levels won’t change.",
    confirm: "Leave",
    cancel: "Stay",
  },
} as const;
