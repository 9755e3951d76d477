import { test } from "@playwright/test";
import { loadSampleData, openApp, waitForModel } from "./support/app";

// Metro builds each bundle on its first request, which takes minutes from a cold cache.
test("Metro builds the app, the database worker and the 3D model's code", async ({
  page,
}) => {
  await openApp(page);

  await loadSampleData(page);

  await waitForModel(page);
});
