import { createBlePlxFixture } from "@/test/ble/createBlePlxFixture";
import {
  createRadioFixture,
  type RadioFixture,
} from "@/test/ble/createRadioFixture";
import { ANDROID_12, IOS } from "@/test/ble/FakeBleConfig";

/** Each `ModuleLink` that the contract suite runs on. */
export const LINK_IMPLEMENTATIONS: [
  name: string,
  createFixture: () => RadioFixture,
][] = [
  ["SimulatedLink", () => createRadioFixture()],
  ["BlePlxModuleLink on Android", () => createBlePlxFixture(ANDROID_12)],
  ["BlePlxModuleLink on iOS", () => createBlePlxFixture(IOS)],
];
