import { expect, test } from "./support/fixtures.ts";

const LIMIT_BYTES = 1_000_000;

// A browser offers Brotli only over HTTPS and on localhost, so a gym's own network gets gzip.
for (const encoding of ["br", "gzip"]) {
  test(`a first visit, up to Home, downloads less than 1 MB with ${encoding}`, async ({
    gym,
    openApp,
  }) => {
    const page = await openApp(await gym.addMember("Ana"), {
      serviceWorkers: "block",
      extraHTTPHeaders: { "accept-encoding": encoding },
    });
    await expect(page.getByRole("button", { name: "0 points" })).toBeVisible();
    await page.evaluate(() => document.fonts.ready);

    const bytes = await page.evaluate(() =>
      ["navigation", "resource"]
        .flatMap((type) => performance.getEntriesByType(type))
        .reduce((sum, entry) => sum + entry.encodedBodySize, 0),
    );

    console.log(`First load with ${encoding}: ${bytes} bytes`);
    expect(bytes).toBeGreaterThan(100_000);
    expect(bytes).toBeLessThan(LIMIT_BYTES);
  });
}
