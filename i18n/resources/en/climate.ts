export const climate = {
  title: "Climate",
  cabin: "The inside of your car",
  inside: "Inside",
  target: "Target",
  targetSlider: "Target temperature",
  cooler: "Cooler",
  warmer: "Warmer",
  fan: "Fan",
  ac: "A/C",
  send: {
    idle: "Send",
    pending: "Sending",
    success: "Sent",
    error: "Failed",
  },
  starting: "Starting",
  holdToStart: "Hold to start",
  start: "Start",
  startFirst: "Start engine first",
  engine: {
    on: "Engine running",
    off: "Engine off",
  },
  readyMode: {
    on: "Ready",
    off: "Not ready",
  },
  startReasons: {
    petrol:
      "Climate needs the engine running. Never start it in a closed garage.",
    electric: "Climate needs your car in ready mode.",
    hybrid:
      "Climate needs your car in ready mode. Its engine may run, so never start it in a closed garage.",
  },
} as const;
