import { onTestFinished, vi } from "vitest";
import { buildApp } from "../../src/app.ts";
import { openDatabase } from "../../src/db/database.ts";
import { createClient, SETUP_TOKEN, setUpTestGym, toReply } from "./client.ts";
import { scratchDatabase } from "./databases.ts";

/** Moves the only clock that the server reads, until the test ends. Timers keep running. */
export function setNow(instant: string | number) {
  if (!vi.isMockFunction(Date.now)) {
    const clock = vi.spyOn(Date, "now");
    onTestFinished(() => clock.mockRestore());
  }
  vi.mocked(Date.now).mockReturnValue(new Date(instant).getTime());
}

/** The real app on a database, with no gym set up; closed when the test ends. Two on one location act as two processes. */
export async function startApp(location, options = {}) {
  const ctx = { db: await openDatabase(location) };
  const logs: string[] = [];
  const log = {
    write(line) {
      logs.push(line);
      if (process.env.TEST_LOG) console.error(line);
    },
  };
  const app = await buildApp(ctx, { setupToken: SETUP_TOKEN, log, ...options });
  let closing;
  const close = () => (closing ??= app.close().then(() => ctx.db.close()));
  onTestFinished(close);
  const send = async (method, url, headers, payload) => {
    const response = await app.inject({ method, url, headers, payload });
    return toReply(response.statusCode, response.headers, response.rawPayload);
  };
  let origin;
  return {
    app,
    ctx,
    location,
    logs,
    send,
    close,
    as: (token?) => createClient(send, token),
    /** Opens a port, for sockets, and returns the origin. */
    listen: async () =>
      (origin ??= await app.listen({ host: "127.0.0.1", port: 0 })),
  };
}

/** A new gym with its admin. Call it inside a test. */
export async function openGym({ now, timeZone, onDisk, ...options } = {}) {
  if (now) setNow(now);
  const server = await startApp(await scratchDatabase({ onDisk }), options);
  return { ...server, ...(await setUpTestGym(server.send, { timeZone })) };
}
