import { once } from "node:events";
import { connect, createServer } from "node:net";
import { onTestFinished } from "vitest";
import { scratchDatabase } from "../support/databases.ts";

/** An empty PostgreSQL database on a port of its own. After `silence()`, nothing sent reaches it. */
export async function relayedDatabase() {
  const url = new URL((await scratchDatabase()).url);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  let silent = false;
  const relay = createServer((client) => {
    const database = connect(target);
    for (const [side, other] of [
      [client, database],
      [database, client],
    ]) {
      side.on("error", () => undefined).on("close", () => other.destroy());
    }
    client.on("data", (bytes) => silent || database.write(bytes));
    database.pipe(client);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void relay.close());
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    engine: "postgres",
    url: url.href,
    silence: () => void (silent = true),
  };
}
