import { fork } from "node:child_process";
import { join } from "node:path";
import { overHttp, setUpTestGym } from "../../../backend/test/support/client";
import { network } from "./phone/network";

let server;

function tellServer(command, argument?) {
  server ??= fork(join(__dirname, "gymServer.mts"), { execArgv: [] });
  return new Promise((resolve, reject) => {
    const onExit = (code) =>
      reject(new Error(`The server exited with ${code}`));
    server.once("exit", onExit).once("message", ({ result }) => {
      server.off("exit", onExit);
      resolve(result);
    });
    server.send({ command, argument });
  });
}

export function stopServer() {
  server?.kill();
  server = undefined;
}

/** Moves the server's clock, which then runs on. The phone's clock is left alone. */
export function setServerNow(instant: string | number) {
  return tellServer("setNow", new Date(instant).getTime());
}

/** A real server with an empty database in memory, which the app now talks to. */
export async function openEmptyServer(now: string | number = Date.now()) {
  await setServerNow(now);
  network.origin = await tellServer("open");
  return overHttp(network.origin);
}

/** A new gym, with the same `admin`, `addMember` and `checkInCode` as in the backend's tests. */
export async function openGym({ now, timeZone } = {}) {
  return setUpTestGym(await openEmptyServer(now), { timeZone });
}
