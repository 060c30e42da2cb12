// The real server, in a process of its own because it cannot run under Jest's React Native preset.
import { buildApp } from "../../../backend/src/app.ts";
import { openDatabase } from "../../../backend/src/db/database.ts";
import { SETUP_TOKEN } from "../../../backend/test/support/client.ts";

const realNow = Date.now;
let offsetMs = 0;
Date.now = () => realNow() + offsetMs;

let closeGym = async () => {};

const commands = {
  setNow(nowMs) {
    offsetMs = nowMs - realNow();
  },
  async open() {
    await closeGym();
    const db = await openDatabase({ engine: "sqlite", path: ":memory:" });
    const app = await buildApp({ db }, { setupToken: SETUP_TOKEN });
    closeGym = async () => {
      app.server.closeAllConnections();
      await app.close();
      await db.close();
    };
    return app.listen({ host: "127.0.0.1", port: 0 });
  },
};

process.on("message", async ({ command, argument }) => {
  process.send({ result: await commands[command](argument) });
});
process.on("disconnect", () => process.exit());
