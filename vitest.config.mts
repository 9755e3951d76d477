import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL(".", import.meta.url)) } },
  test: {
    include: ["**/__tests__/**/*.test.ts"],
    // A zone with daylight saving, so that date tests cover its transitions.
    env: { TZ: "Europe/London" },
    testTimeout: 60_000,
  },
});
