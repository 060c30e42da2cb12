// Draws the README's pictures from the sample gym, through the stops of the screen tour.
import { mkdirSync } from "node:fs";
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { startServerProcess } from "../backend/test/support/serverProcess.ts";
import { browserOptions, PHONE, signIn } from "../e2e/support/browser.ts";
import { areas, SAMPLE_SERVER, visit } from "../e2e/support/tour.ts";

const SHOWN = ["points/home", "workout/sets", "rest/sheet", "points/ranking"];
const SCHEMES = ["light", "dark"] as const;
const GAP = 24;

const browser = await chromium.launch(browserOptions());
const pictures = new Map<string, Buffer>();
for (const { area, stops } of areas) {
  const last = stops.findLastIndex(({ name }: { name: string }) =>
    SHOWN.includes(`${area}/${name}`),
  );
  if (last < 0) continue;
  const server = await startServerProcess(SAMPLE_SERVER);
  const tour = visit(
    stops.slice(0, last + 1),
    server,
    async (person: { email: string; password: string }) => {
      const page = await browser.newPage({ ...PHONE, timezoneId: "UTC" });
      await signIn(page, server.origin, person);
      return page;
    },
  );
  for await (const { name, page } of tour) {
    for (const colorScheme of SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(300);
      pictures.set(`${area}/${name} ${colorScheme}`, await page.screenshot());
    }
  }
  await server.stop();
}
await browser.close();

const { width, height } = PHONE.viewport;
mkdirSync("docs/images", { recursive: true });
for (const scheme of SCHEMES) {
  const sheet = {
    width: SHOWN.length * (width + GAP) + GAP,
    height: height + 2 * GAP,
  };
  await sharp({ create: { ...sheet, channels: 3, background: "gray" } })
    .composite(
      SHOWN.map((screen, index) => ({
        input: pictures.get(`${screen} ${scheme}`),
        left: GAP + index * (width + GAP),
        top: GAP,
      })),
    )
    .png({ palette: true })
    .toFile(`docs/images/${scheme}.png`);
}
