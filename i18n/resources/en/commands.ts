export const commands = {
  succeeded: {
    lock: "Locked",
    unlock: "Unlocked",
    start: "Started",
    stop: "Stopped",
    climate: "Climate set",
    lightsFlash: "Lights flashed",
  },
  failed: {
    lock: "Couldn’t lock",
    unlock: "Couldn’t unlock",
    start: "Couldn’t start",
    stop: "Couldn’t stop",
    climate: "Couldn’t set the climate",
    lightsFlash: "Couldn’t flash the lights",
  },
  timedOut: {
    lock: "Lock timed out",
    unlock: "Unlock timed out",
    start: "Start timed out",
    stop: "Stop timed out",
    climate: "Climate timed out",
    lightsFlash: "Lights timed out",
  },
  timeoutReason: "Your car didn’t answer. Move closer and check it.",
  rejections: {
    DOOR_OPEN: "A door is open. Shut it and try again.",
    NOT_PARKED: "Your car isn’t in park.",
    ENGINE_OFF: "Your car is switched off. Start it first.",
    BAD_ARGS: "Your car doesn’t accept that setting.",
    STALE: "Your car’s clock was out of step. Try again.",
    UNPAIRED: "Your car no longer knows this phone. Pair it again.",
    unknown: "Your car refused. Try again in a moment.",
  },
  notSent: {
    notConnected: "Your car is out of range.",
    confirmationFailed: "Your phone couldn’t confirm it’s you.",
    confirmationUnavailable:
      "Set a passcode on this phone, or turn off “Confirm engine start”.",
  },
} as const;
