export const home = {
  activity: "Activity",
  vehicleSettings: "Vehicle settings",
  lights: "Lights",
  interior: "Interior",
  summary: "Your car. {{details}}",
  staleSummary: "Your car, when last seen. {{details}}",
  noSummary: "Your car. It hasn’t reported its state yet.",
  cards: {
    lock: { idle: "Lock", pending: "Locking", success: "Locked" },
    unlock: { idle: "Unlock", pending: "Unlocking", success: "Unlocked" },
    start: { idle: "Start", pending: "Starting", success: "Started" },
    stop: { idle: "Stop", pending: "Stopping", success: "Stopped" },
    lightsFlash: { idle: "Lights", pending: "Flashing", success: "Flashed" },
    failed: "Failed",
    climate: "Climate",
    climateTarget: "On · {{temperature}}",
    climateOn: "Climate, on at {{temperature}}",
    findCar: "Find car",
    status: "Status",
  },
  hold: { hint: "Hold", start: "Hold to start", stop: "Hold to stop" },
  banners: {
    settings: "Settings",
    keyMissing: {
      title: "No key on this phone",
      body: "Your car’s history is still here.",
    },
    keyRejected: {
      title: "No answer to this key",
      body: "The module may have been reset.",
    },
    keyUnreadable: {
      title: "Couldn’t read your key",
      body: "It’s still safe on this phone.",
    },
    off: { title: "Bluetooth is off", body: "Turn it on to reach your car." },
    unauthorised: {
      title: "Bluetooth isn’t allowed",
      body: "Allow it to reach your car.",
    },
    unsupported: {
      title: "This phone can’t be a key",
      body: "Fobless needs Bluetooth 5.0 or newer.",
    },
    storageFailed: {
      title: "History isn’t being saved",
      body: "Your key still works. Free up space. If this stays, reinstall Fobless and pair again.",
    },
  },
} as const;
