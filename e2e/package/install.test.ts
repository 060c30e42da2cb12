import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import {
  overHttp,
  SETUP_TOKEN,
  setUpTestGym,
} from "../../backend/test/support/client.ts";
import { scratchDir } from "../../backend/test/support/databases.ts";

const CHECKOUT = join(import.meta.dirname, "../..");

// Without what the npm and Vitest that run this test have set for themselves.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(package|lifecycle|config_local_prefix)|VITEST|NODE_ENV$)/.test(
        name,
      ),
  ),
);
const run = (command, args, cwd) =>
  promisify(execFile)(command, args, { cwd, env, maxBuffer: 2 ** 26 });

async function expectWorkingInstall(source) {
  const home = scratchDir();
  writeFileSync(join(home, "package.json"), "{}");
  await run("npm", ["install", source], home);
  const command = join(home, "node_modules/.bin/gym-check");
  expect((await run(command, ["--help"], home)).stdout).toMatch(
    /backup[^]*restore[^]*recover-admin/,
  );

  const server = spawn(command, [], {
    cwd: home,
    env: { ...env, PORT: "0", SETUP_TOKEN },
    stdio: ["ignore", "pipe", "inherit"],
  });
  onTestFinished(() => void server.kill());
  const origin = /listening on (\S+)/.exec(
    String(await once(server.stdout, "data")),
  )[1];
  const gym = await setUpTestGym(overHttp(origin));
  const ana = await gym.addMember();
  expect((await gym.checkIn(ana)).body.awards[0].amount).toBe(10);

  const script = /src="(\/app\/_expo[^"]+)"/.exec(
    (await gym.anonymous.get("/")).body,
  )[1];
  for (const path of [
    script,
    "/reception",
    "/reception/reception.js",
    "/openapi.json",
  ]) {
    expect((await gym.anonymous.get(path)).status, path).toBe(200);
  }

  // These load their libraries on first use, so only a request shows that the bundle has them.
  const { secret } = await gym.admin.call("createKey", {
    body: { kind: "display", name: "Desk" },
  });
  expect((await gym.as(secret).call("getReceptionCode")).qrSvg).toContain(
    "<svg",
  );
  const photo = await sharp({
    create: { width: 8, height: 8, channels: 3, background: "red" },
  })
    .jpeg()
    .toBuffer();
  expect((await ana.upload("/media", photo)).status).toBe(200);
  expect(
    (
      await gym.admin.upload(
        "/admin/members/import",
        "Name,Email\nEva Lopes,eva@example.com",
      )
    ).body.created,
  ).toBe(1);

  await run(command, ["backup", "gym.backup"], home);
  expect((await run(command, ["check-ledger"], home)).stdout).toContain(
    "clean",
  );
}

test("the file from npm pack installs a working gym-check", async () => {
  const destination = scratchDir();
  await run("npm", ["pack", "--pack-destination", destination], CHECKOUT);
  await expectWorkingInstall(join(destination, readdirSync(destination)[0]));
});

test("a git URL installs a working gym-check", () =>
  expectWorkingInstall(`git+${pathToFileURL(CHECKOUT)}`));
