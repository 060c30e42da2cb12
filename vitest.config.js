import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{common,backend}/test/**/*.test.ts"],
    // Far from any gym in the tests, so that a rule which reads the server's zone fails.
    env: { TZ: "Pacific/Kiritimati" },
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
