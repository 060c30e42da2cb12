import { defineConfig } from "@playwright/test";
import { browserOptions, PHONE } from "./e2e/support/browser.ts";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // CI machines are shared. A test that needed its second try is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    launchOptions: browserOptions(),
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
