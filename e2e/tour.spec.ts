import { AxeBuilder } from "@axe-core/playwright";
import { PHONE } from "./support/browser.ts";
import { expect, test } from "./support/fixtures.ts";
import { areas, SAMPLE_SERVER, visit } from "./support/tour.ts";

const NARROW = { width: 320, height: 568 };
const STANDARDS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

/** Runs in the page: controls too small for a thumb, and controls or text past the right edge. */
function findLayoutFaults() {
  const CONTROLS =
    "a[href], button, input, textarea, [role=button], [role=tab], [role=checkbox], [role=radio], [role=switch]";
  const scrollsSideways = (element) =>
    element &&
    ((/auto|scroll/.test(getComputedStyle(element).overflowX) &&
      getComputedStyle(element).overflowY === "hidden") ||
      scrollsSideways(element.parentElement));
  const faults = [];
  for (const element of document.querySelectorAll(`${CONTROLS}, [dir=auto]`)) {
    const { width, height, right } = element.getBoundingClientRect();
    if (width === 0 || element.closest("[aria-hidden=true], [inert]")) continue;
    const name = element.ariaLabel ?? element.textContent;
    const isControl =
      element.matches(CONTROLS) && !element.parentElement.closest(CONTROLS);
    // Seven days of a calendar cannot each have 44 points of a 320-point screen.
    const leastWidth = innerWidth < 360 ? 36 : 43.5;
    if (isControl && (width < leastWidth || height < 43.5)) {
      faults.push(`"${name}" is ${Math.round(width)} x ${Math.round(height)}`);
    }
    if (right > innerWidth + 1 && !scrollsSideways(element.parentElement)) {
      faults.push(`"${name}" runs off a screen ${innerWidth} wide`);
    }
  }
  return faults;
}

test.use({ serverOptions: SAMPLE_SERVER, timezoneId: "UTC" });

for (const { area, stops } of areas) {
  test(`${area}: every screen passes axe in light and dark, fits a narrow phone and has large targets`, async ({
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
      for (const viewport of [NARROW, PHONE.viewport]) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(150);
        expect
          .soft(
            await page.evaluate(findLayoutFaults),
            `${name}, ${viewport.width} wide`,
          )
          .toEqual([]);
      }
    }
  });
}
