export const garage = {
  title: "Garage",
  addCar: "Add car",
  appSettings: "App settings",
  empty: {
    title: "No car paired yet",
    // The word joiner prevents a line break after the hyphen.
    body: "Switch the ignition on and have the module’s 6-\u2060digit code ready.",
  },
  fuelTypeAndPlate: "{{fuelType}} · {{plate}}",
  lastSeen: "Seen {{age}}",
  neverSeen: "Not seen yet",
  pairAgainLabel: "Pair again: {{name}}",
  delete: {
    action: "Delete",
    label: "Delete {{name}}",
    title: "Delete {{name}}?",
    body: "Its key, history and parked position are wiped from this phone. To use it again, you’ll need the code on its module.",
    confirm: "Delete car",
  },
} as const;
