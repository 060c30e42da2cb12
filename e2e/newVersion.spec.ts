import {
  cpSync,
  globSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test as base, expect } from "@playwright/test";
import { buildApp } from "../backend/src/app.ts";
import { WEB_DIR } from "../backend/src/config/paths.ts";
import { openDatabase } from "../backend/src/db/database.ts";
import { button } from "./support/steps.ts";

/** npm gives every file of a package this date, so a date does not tell two versions apart. */
const PACKED_AT = new Date("1985-10-26T08:15:00Z");

/** Replaces `dir` with the web build, its script renamed as an export would and marked with `version`. */
function deploy(dir, version) {
  rmSync(dir, { recursive: true });
  cpSync(WEB_DIR, dir, {
    recursive: true,
    filter: (path) => !/\.(br|gz)$/.test(path),
  });
  const [built] = globSync("_expo/**/*.js", { cwd: dir });
  const script = built.replace(/[0-9a-f]{32}/, String(version).repeat(32));
  const read = (name) => readFileSync(join(dir, name), "utf8");
  writeFileSync(join(dir, script), `self.version = ${version};${read(built)}`);
  rmSync(join(dir, built));
  writeFileSync(
    join(dir, "index.html"),
    read("index.html").replace(built, script),
  );
  utimesSync(join(dir, "index.html"), PACKED_AT, PACKED_AT);
  return join(dir, script);
}

const test = base.extend({
  /** The real server, on a web folder of its own. */
  site: async ({}, use) => {
    const webDir = mkdtempSync(join(tmpdir(), "gym-check-web-"));
    deploy(webDir, 1);
    const db = await openDatabase({ engine: "sqlite", path: ":memory:" });
    const app = await buildApp(
      { db },
      { setupToken: "unused", webDir, log: { write() {} } },
    );
    const origin = await app.listen({ host: "127.0.0.1", port: 0 });
    const stop = () => {
      app.server.closeAllConnections();
      return app.close();
    };
    await use({
      url: `${origin}/app/`,
      deploy: (version) => deploy(webDir, version),
      stop,
    });
    await stop();
    await db.close();
    rmSync(webDir, { recursive: true });
  },
});

async function versionOpened(page, { url }) {
  await page.goto(url);
  await button(page, "Sign in").waitFor();
  return page.evaluate(() => self.version);
}

async function install(page, site) {
  expect(await versionOpened(page, site)).toBe(1);
  await page.evaluate(() => navigator.serviceWorker.ready);
}

const storedVersions = (page) =>
  page.evaluate(async () => {
    const files = await (await caches.open("gym-check-app")).keys();
    return files.flatMap(({ url }) => /index-(\d)/.exec(url)?.[1] ?? []).sort();
  });

test("a new version reaches a returning browser, and then opens offline", async ({
  page,
  site,
}) => {
  await install(page, site);
  for (const version of [2, 3]) {
    site.deploy(version);
    expect(await versionOpened(page, site)).toBe(version - 1);
    await expect.poll(() => versionOpened(page, site)).toBe(version);
  }
  await expect.poll(() => storedVersions(page)).toEqual(["2", "3"]);

  await site.stop();
  expect(await versionOpened(page, site)).toBe(3);
});

test("a download that breaks off leaves the old version whole", async ({
  page,
  site,
}) => {
  await install(page, site);
  const refused = page
    .context()
    .waitForEvent(
      "response",
      (response) => response.status() === 404 && response.url().endsWith(".js"),
    );
  rmSync(site.deploy(2));
  await versionOpened(page, site);
  await refused;
  expect(await versionOpened(page, site)).toBe(1);

  site.deploy(2);
  await expect.poll(() => versionOpened(page, site)).toBe(2);
});

test.describe("without a service worker", () => {
  test.use({ serviceWorkers: "block" });

  test("a new version opens on the next load", async ({ page, site }) => {
    expect(await versionOpened(page, site)).toBe(1);
    site.deploy(2);
    expect(await versionOpened(page, site)).toBe(2);
  });
});
