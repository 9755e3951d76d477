export interface ModuleProfile {
  /** The Bluetooth address. */
  id: string;
  /** The advertised local name. */
  name: string;
  /** The six-digit pairing code. */
  code: string;
}

export const MODULE_PROFILES: readonly [
  ModuleProfile,
  ModuleProfile,
  ModuleProfile,
] = [
  { id: "D4:36:39:B1:4F:2A", name: "Module 4F2A", code: "482916" },
  { id: "D4:36:39:B1:91:C7", name: "Module 91C7", code: "730154" },
  { id: "D4:36:39:B1:B8:05", name: "Module B805", code: "059327" },
];
