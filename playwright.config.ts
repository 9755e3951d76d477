import { defineConfig } from "@playwright/test";
import which from "which";

const port = process.env.E2E_PORT ?? "8181";

export default defineConfig({
  testDir: "e2e",
  timeout: 240_000,
  expect: { timeout: 45_000 },
  workers: 1,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    // Wide enough for the simulator panel to be beside the app.
    viewport: { width: 1240, height: 892 },
    actionTimeout: 45_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
    },
  },
  projects: [
    { name: "setup", testMatch: "*.setup.ts", timeout: 900_000 },
    { name: "e2e", dependencies: ["setup"] },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    env: { BROWSER: "none" },
    url: `http://localhost:${port}/status`,
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
  },
});
