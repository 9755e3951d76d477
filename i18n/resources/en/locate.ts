export const locate = {
  title: "Locate",
  recentre: "Re-centre the map",
  carMarker: "Your car",
  phoneMarker: "You",
  findCar: "Find my car",
  flashLights: "Flash lights",
  parked: "Parked {{age}} · within {{accuracyM}} m",
  mayHaveMoved: "May have moved since",
  unknown: {
    title: "Not on the map yet",
    body: "Position unknown — it will be saved the next time you disconnect near the car",
  },
  guidance: {
    unavailable: "Last parked here",
    noFix: "Finding your position…",
    nearby: "Your car is nearby",
    imprecise: "Within {{value}} {{unit}} of you",
    direction: "{{unit}} {{direction}}",
  },
  units: { metres: "m", kilometres: "km" },
  directions: {
    N: "north",
    NE: "north-east",
    E: "east",
    SE: "south-east",
    S: "south",
    SW: "south-west",
    W: "west",
    NW: "north-west",
  },
  coordinates: {
    mapUnavailable: "The map isn’t available right now.",
    share: "Share position",
    shareText: "{{name}} is parked at {{coordinates}}",
  },
  note: {
    add: "Add a note",
    edit: "Edit note: {{note}}",
    title: "Parking note",
    label: "Note",
    placeholder: "Level, row or a landmark",
    tooLong: "Use {{maxLength}} characters or fewer.",
  },
  problems: {
    refused: {
      title: "Location is off for Fobless",
      body: "Allow it to save where you park and find your way back.",
    },
    serviceOff: {
      title: "Location is off",
      body: "Turn it on to save where you park and find your way back.",
    },
    approximate: {
      title: "Location is approximate",
      body: "Turn on precise location so Fobless can save where you park.",
    },
  },
  directionsFailed: {
    title: "Couldn’t open directions",
    body: "Check that you have a maps app. Your car is at {{coordinates}}.",
  },
  shareFailed: {
    title: "Couldn’t share the position",
    body: "Your car is at {{coordinates}}.",
  },
} as const;
