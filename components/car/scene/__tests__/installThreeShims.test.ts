import { afterEach, describe, expect, it, vi } from "vitest";
import { installThreeShims } from "@/components/car/scene/installThreeShims";

afterEach(() => {
  vi.unstubAllGlobals();
});

describe("installThreeShims", () => {
  it("defines a missing process.emitWarning", () => {
    vi.stubGlobal("process", { ...process, emitWarning: undefined });

    installThreeShims();

    expect(() => process.emitWarning("deprecated")).not.toThrow();
  });

  it("defines a missing FinalizationRegistry", () => {
    vi.stubGlobal("FinalizationRegistry", undefined);

    installThreeShims();

    expect(() =>
      new FinalizationRegistry(() => {}).register({}, 1),
    ).not.toThrow();
  });

  it("keeps the engine's own FinalizationRegistry", () => {
    const expected = FinalizationRegistry;

    installThreeShims();

    expect(FinalizationRegistry).toBe(expected);
  });
});
