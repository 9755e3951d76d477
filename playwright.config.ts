import { defineConfig } from "@playwright/test";
import which from "which";

const port = process.env.E2E_PORT ?? "8181";

export default defineConfig({
  testDir: "e2e",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
    },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    env: { BROWSER: "none" },
    url: `http://localhost:${port}/status`,
    reuseExistingServer: !process.env.CI,
  },
});
