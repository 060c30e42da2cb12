import { expect, test } from "./support/fixtures.ts";

const LIMIT_BYTES = 1_000_000;

test("a first visit, up to Home, downloads less than 1 MB", async ({
  gym,
  openApp,
}) => {
  const page = await openApp(await gym.addMember("Ana"), {
    serviceWorkers: "block",
  });
  await expect(page.getByRole("button", { name: "0 points" })).toBeVisible();
  await page.evaluate(() => document.fonts.ready);

  const bytes = await page.evaluate(() =>
    ["navigation", "resource"]
      .flatMap((type) => performance.getEntriesByType(type))
      .reduce((sum, entry) => sum + entry.encodedBodySize, 0),
  );

  console.log(`First load: ${bytes} bytes`);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThan(LIMIT_BYTES);
});
