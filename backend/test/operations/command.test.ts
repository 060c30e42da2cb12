import { randomUUID } from "node:crypto";
import { readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { setUpTestGym } from "../support/client.ts";
import { gymCheck, settingsFor } from "../support/command.ts";
import {
  onPostgres,
  postgresUrl,
  scratchDatabase,
  scratchDir,
} from "../support/databases.ts";
import { openGym } from "../support/gym.ts";
import { startServerProcess } from "../support/serverProcess.ts";

async function startServer(env = {}) {
  const location = await scratchDatabase({ onDisk: true });
  const server = await startServerProcess({
    env: { ...settingsFor(location), ...env },
  });
  onTestFinished(server.stop);
  return server;
}

test.each([
  [{ PORT: "eighty" }, "PORT must be a number from 0 to 65535"],
  [
    { DATABASE_URL: "mysql://user:hunter2@localhost/gym" },
    "DATABASE_URL must look like postgres://",
  ],
  [{ TRUST_PROXY: "true" }, "TRUST_PROXY must list the proxy's addresses"],
  [{ TRUST_PROXY: "0.0.0.0/0" }, "TRUST_PROXY cannot hold a /0 range"],
  [{ TRUST_PROXY: "::/0, 127.0.0.1" }, "TRUST_PROXY cannot hold a /0 range"],
  [
    { DATABASE_URL: "postgres://gym:hunter2#1@localhost/gym" },
    "percent-encoded",
  ],
])("the wrong setting %j gets one line", async (env, message) => {
  const { code, stderr } = await gymCheck([], {
    DATA_DIR: scratchDir(),
    ...env,
  });
  expect(code).toBe(1);
  expect(stderr.trimEnd().split("\n")).toEqual([
    expect.stringContaining(message),
  ]);
  expect(stderr).not.toContain("hunter2");
});

test.runIf(postgresUrl)(
  "a missing PostgreSQL password gets one line, and the command ends",
  async ({ skip }) => {
    const url = new URL(postgresUrl);
    url.username = "needs_password";
    url.password = "";
    const { code, stderr } = await gymCheck([], {
      DATABASE_URL: url.href,
      PGPASSWORD: "",
    });
    skip(stderr.includes("does not exist"), "This server asks for no password");
    expect({ code, stderr }).toEqual({
      code: 1,
      stderr:
        "gym-check: PostgreSQL asks for a password, and DATABASE_URL has none.\n",
    });
  },
);

test.runIf(postgresUrl)(
  "no gym is started in a PostgreSQL database that cannot store every character",
  async () => {
    const name = `test_${randomUUID().replaceAll("-", "")}`;
    await onPostgres(
      `create database ${name} template template0 encoding 'LATIN1' locale 'C'`,
    );
    onTestFinished(
      async () => void (await onPostgres(`drop database ${name}`)),
    );
    const url = new URL(postgresUrl);
    url.pathname = name;
    const backup = join(import.meta.dirname, "../fixtures/0.1.0/gym.sqlite");
    expect(
      await gymCheck(["restore", backup], { DATABASE_URL: url.href }),
    ).toEqual({
      code: 1,
      stdout: "",
      stderr:
        "gym-check: This database is in LATIN1, and a gym needs UTF8. Create one with createdb -E UTF8 -T template0 --locale=C.\n",
    });
  },
);

test("a mistyped command is named, with the nearest real one", async () => {
  expect((await gymCheck(["bakup", "today.backup"])).stderr).toBe(
    "error: unknown command 'bakup'\n(Did you mean backup?)\n",
  );
});

test("a port in use and an unusable data folder each get one line", async () => {
  const { port } = new URL((await startServer()).origin);
  expect(
    (await gymCheck([], { DATA_DIR: scratchDir(), PORT: port })).stderr,
  ).toBe(
    `gym-check: Port ${port} is in use. Stop the other program or set PORT.\n`,
  );
  const file = join(scratchDir(), "file");
  writeFileSync(file, "");
  expect((await gymCheck([], { DATA_DIR: file })).stderr).toMatch(
    /^gym-check: DATA_DIR .* cannot be used: .*\n$/,
  );
});

test("the set-up link is printed until the gym exists, data outlives a kill, and a signal stops it cleanly", async () => {
  const server = await startServer();
  const gym = await setUpTestGym(server.send);
  const ana = await gym.addMember("Ana");
  await gym.checkIn(ana);

  await server.restart();
  expect((await ana.get("/points")).body.total).toBe(10);
  expect(server.output().match(/\/app\/setup\?token=/g)).toHaveLength(1);
  expect(await server.kill("SIGTERM")).toBe(0);
  for (const secret of [ana.token, ana.email, ana.password])
    expect(server.output()).not.toContain(secret);
});

test("no other user can read the database, even in a folder that they can open", async () => {
  const { dataDir, stop } = await startServerProcess();
  onTestFinished(stop);
  expect(
    readdirSync(dataDir).map(
      (name) => statSync(join(dataDir, name)).mode & 0o777,
    ),
  ).toEqual([0o600, 0o600, 0o600]);
});

test("recover-admin gives a throttled admin a way back in, and nobody else", async () => {
  const gym = await openGym({ onDisk: true });
  const { email } = gym.admin;
  for (let guess = 0; guess < 10; guess += 1)
    await gym.anonymous.post("/auth/sign-in", { email, password: "wrong" });

  const { stdout } = await gymCheck(
    ["recover-admin", email.toUpperCase()],
    settingsFor(gym.location),
  );
  const inviteCode = /invite code (\S+)/.exec(stdout)[1];
  const { token } = await gym.anonymous.call("signIn", {
    body: { email, inviteCode },
  });
  await gym.as(token).call("activate", {
    body: {
      confirmsAdult: true,
      birthDate: "1980-05-17",
      password: "a new one!",
    },
  });
  const admin = await gym.signIn(email, "a new one!");
  expect(admin.user.role).toBe("admin");

  const { user } = await admin.call("createMember", {
    body: { firstName: "A", lastName: "B", email: "a@example.com" },
  });
  expect(
    (await gymCheck(["recover-admin", user.email], settingsFor(gym.location)))
      .stderr,
  ).toContain("No admin has");
});
