import { PHONE } from "./browser.ts";
import { findControlFaults, findTextFaults } from "./layoutFaults.ts";

const NARROW = { width: 320, height: 568 };
const USUAL_TEXT_PX = 16;

/** It ends as it began, for the next stop of the tour. */
const LAYOUTS = {
  large: { viewport: PHONE.viewport, textScale: 2 },
  "narrow-large": { viewport: NARROW, textScale: 2 },
  narrow: { viewport: NARROW, textScale: 1 },
  desk: { viewport: { width: 1280, height: 800 }, textScale: 1 },
  phone: { viewport: PHONE.viewport, textScale: 1 },
};

const devToolsOf = new WeakMap();

/** Changes the browser's own "Font size" setting. */
export async function setTextScale(page, textScale) {
  if (!devToolsOf.has(page))
    devToolsOf.set(page, await page.context().newCDPSession(page));
  const devTools = devToolsOf.get(page);
  await devTools.send("Page.enable");
  await devTools.send("Page.setFontSizes", {
    fontSizes: { standard: USUAL_TEXT_PX * textScale },
  });
}

/** Puts the page in each window and text size, and yields what is wrong with it there. */
export async function* layOutEveryWay(page) {
  // An open sheet or dialog covers the rest.
  const top = page.locator("body, [aria-modal=true]:visible").last();
  for (const [layout, { viewport, textScale }] of Object.entries(LAYOUTS)) {
    await setTextScale(page, textScale);
    await page.setViewportSize(viewport);
    await page.waitForTimeout(150);
    const faults = [
      ...(await top.evaluate(findControlFaults)),
      ...(await top.evaluate(findTextFaults)),
    ];
    yield { layout, faults };
  }
}
