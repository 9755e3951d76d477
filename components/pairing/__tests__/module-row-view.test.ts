import { describe, expect, it } from "vitest";
import { getModuleRowView } from "@/components/pairing/module-row-view";
import { createTranslator } from "@/i18n/createTranslator";

const { t } = createTranslator();
const ADVERTISEMENT = { moduleId: "id", name: "Module 4F2A", rssi: -55 };

describe("getModuleRowView", () => {
  it.each([
    [-60, "Very close", 4],
    [-61, "Close", 3],
    [-73, "Further away", 2],
    [-86, "Far away", 1],
  ])("describes %i dBm as %s", (rssi, subtitle, barCount) => {
    expect(getModuleRowView(t, { ...ADVERTISEMENT, rssi })).toMatchObject({
      subtitle,
      barCount,
    });
  });

  it("names a module that advertises no name", () => {
    expect(getModuleRowView(t, { ...ADVERTISEMENT, name: null }).title).toBe(
      "Car module",
    );
  });

  it("titles a saved module with its car's name", () => {
    expect(getModuleRowView(t, ADVERTISEMENT, "Blue hatch")).toMatchObject({
      title: "Blue hatch",
      subtitle: "Module 4F2A · Very close",
    });
  });
});
