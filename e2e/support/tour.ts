import { readdirSync } from "node:fs";
import { basename } from "node:path";
import { createClient } from "../../backend/test/support/client.ts";

const screensDir = new URL("../screens/", import.meta.url);

/** The sample gym on a Friday evening, so that every run sees the same screens. */
export const SAMPLE_SERVER = {
  command: "demo",
  now: "2027-03-12T18:30:00Z",
  env: { TZ: "UTC" },
};

const sampleAccount = (name) => ({
  email: `${name}@example.com`,
  password: "demo-password",
});

const SAMPLE_PEOPLE = {
  member: sampleAccount("ana"),
  instructor: sampleAccount("ivo"),
  admin: sampleAccount("olga"),
};

/**
 * Every screen of the app, by area. A file in e2e/screens exports a list of stops,
 * `{ name, as?, path?, open?(page, server) }`, visited in order on the sample gym.
 * Stops of one person share a browser; one without `path` goes on from the stop before.
 */
export const areas = await Promise.all(
  readdirSync(screensDir).map(async (file) => ({
    area: basename(file, ".ts"),
    stops: (await import(new URL(file, screensDir).href)).default,
  })),
);

/** A new medal's dialog would cover whichever screen comes first. */
async function collectMedals(server) {
  const { token } = await createClient(server.send).call("signIn", {
    body: SAMPLE_PEOPLE.member,
  });
  const member = createClient(server.send, token);
  for (const { month } of (await member.call("listMedals")).medals) {
    await member.post(`/medals/${month}/announced`);
  }
}

/** Yields each stop with its page, once that has settled. */
export async function* visit(stops, server, openAs) {
  await collectMedals(server);
  const pages = new Map();
  for (const stop of stops) {
    if (!pages.has(stop.as))
      pages.set(stop.as, await openAs(SAMPLE_PEOPLE[stop.as]));
    const page = pages.get(stop.as);
    if (stop.path !== undefined)
      await page.goto(`${server.origin}/app/${stop.path}`);
    await stop.open?.(page, server);
    await page.waitForLoadState("networkidle");
    await page
      .locator('[aria-busy="true"]:visible')
      .first()
      .waitFor({ state: "hidden" });
    // Sheets and bars slide in.
    await page.waitForTimeout(500);
    yield { name: stop.name, page };
  }
}
