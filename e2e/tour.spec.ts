import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "./support/fixtures.ts";
import { layOutEveryWay, setTextScale } from "./support/layouts.ts";
import { areas, SAMPLE_SERVER, visit } from "./support/tour.ts";

const STANDARDS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

test.use({ serverOptions: SAMPLE_SERVER, timezoneId: "UTC" });

for (const { area, stops } of areas) {
  test(`${area}: every screen passes axe in light and dark, and holds on a narrow phone, with large text and on a desk`, async ({
    server,
    openApp,
  }) => {
    test.slow();
    for await (const { name, page } of visit(stops, server, openApp)) {
      for (const colorScheme of ["dark", "light"]) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(150);
        await page.screenshot({
          path: `test-results/screens/${area}-${name}-${colorScheme}.png`,
        });
        const { violations } = await new AxeBuilder({ page })
          .withTags(STANDARDS)
          .analyze();
        const found = violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
        );
        expect.soft(found, `${name}, ${colorScheme}`).toEqual([]);
      }
      for await (const { layout, faults } of layOutEveryWay(page)) {
        await page.screenshot({
          path: `test-results/screens/${area}-${name}-${layout}.png`,
        });
        expect.soft(faults, `${name}, ${layout}`).toEqual([]);
      }
    }
  });
}

test("text follows the browser's font size, within the limits of its kind", async ({
  server,
  openApp,
}) => {
  const stops = [{ name: "home", as: "member", path: "" }];
  for await (const { page } of visit(stops, server, openApp)) {
    await setTextScale(page, 3);
    const sizes = [
      [page.getByText(/^Level \d+$/), "30px"],
      [page.getByRole("heading", { level: 1 }), "40px"],
      [page.getByText(/^\d,\d{3}$/), "92px"],
      [page.getByText("Community", { exact: true }), "13.2px"],
    ];
    for (const [text, size] of sizes)
      await expect(text).toHaveCSS("font-size", size);
    await page.goto("settings/password");
    await expect(page.getByLabel("New password")).toHaveCSS(
      "font-size",
      "32px",
    );
  }
});
