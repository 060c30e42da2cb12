import { defineConfig } from "vitest/config";

const project = (name, include, testTimeout) => ({
  test: {
    name,
    include: [include],
    testTimeout,
    hookTimeout: 60_000,
    // Far from any gym in the tests, so that a rule which reads the server's zone fails.
    env: { TZ: "Pacific/Kiritimati" },
  },
});

export default defineConfig({
  test: {
    projects: [
      project("server", "{common,backend}/test/**/*.test.ts", 120_000),
      project("faults", "e2e/faults/*.test.ts", 900_000),
      project("package", "e2e/package/*.test.ts", 1_200_000),
    ],
  },
});
