export const vehicle = {
  link: {
    connected: "Connected",
    connecting: "Connecting",
    outOfRange: "Out of range",
    unpaired: "Not paired",
  },
  pairAgain: "Pair again",
  fields: { name: "Name", fuelType: "Fuel type", plate: "Plate" },
  fieldErrors: {
    nameRequired: "Give your car a name.",
    nameTooLong: "Use {{maxNameLength}} characters or fewer.",
    plateTooLong: "Use {{maxPlateLength}} characters or fewer.",
  },
  fuelTypes: { petrol: "Petrol", electric: "Electric", hybrid: "Hybrid" },
  engine: { label: "Engine", running: "Running", ready: "Ready" },
  doors: {
    label: "Doors",
    locked: "Locked",
    unlocked: "Unlocked",
    open: "Open",
    setToLock: "Set to lock itself",
  },
  fuel: "Fuel",
  charge: "Charge",
} as const;
