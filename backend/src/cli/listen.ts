import { once } from "node:events";
import { existsSync } from "node:fs";
import { createServer, isIPv6, type AddressInfo } from "node:net";
import { join } from "node:path";
import { buildApp } from "../app.ts";
import { OperatorError } from "../config/operatorError.ts";
import { WEB_DIR } from "../config/paths.ts";
import type { Settings } from "../config/settings.ts";
import type { Context } from "../service/context.ts";
import { startHousekeeping } from "../service/housekeeping.ts";

const SHUTDOWN_GRACE_MS = 5000;
const SHUTDOWN_LIMIT_MS = 8000;

function cannotListen(
  { HOST: host, PORT: port }: Settings,
  cause: unknown,
): OperatorError {
  return (cause as NodeJS.ErrnoException).code === "EADDRINUSE"
    ? new OperatorError(
        `Port ${port} is in use. Stop the other program or set PORT.`,
      )
    : OperatorError.because(
        `Cannot listen on HOST ${host}, PORT ${port}`,
        cause,
      );
}

export async function requireFreePort(settings: Settings): Promise<void> {
  const trial = createServer((socket) => socket.destroy());
  try {
    await once(trial.listen(settings.PORT, settings.HOST), "listening");
  } catch (cause) {
    throw cannotListen(settings, cause);
  }
  await once(trial.close(), "close");
}

/** A query that is never answered keeps the database from closing. Leaving loses nothing that was acknowledged. */
function giveUp(): never {
  console.error(
    "gym-check: Stopped without waiting any longer for the database.",
  );
  process.exit(1);
}

/** Serves until a signal arrives, then finishes the requests in hand. Returns the origin. */
export async function listen(
  ctx: Context,
  settings: Settings,
): Promise<string> {
  const { HOST: host, PORT: port } = settings;
  const app = await buildApp(ctx, {
    setupToken: settings.SETUP_TOKEN,
    trustProxy: settings.TRUST_PROXY,
    webDir: existsSync(join(WEB_DIR, "index.html")) ? WEB_DIR : undefined,
  });
  await app.ready();
  const stopHousekeeping = startHousekeeping(ctx, (err) =>
    app.log.error({ err }, "Housekeeping failed"),
  );
  async function stop(): Promise<void> {
    setTimeout(
      () => app.server.closeAllConnections(),
      SHUTDOWN_GRACE_MS,
    ).unref();
    const limit = setTimeout(giveUp, SHUTDOWN_LIMIT_MS);
    await app.close();
    await stopHousekeeping();
    await ctx.db.close();
    clearTimeout(limit);
  }

  try {
    await app.listen({ host, port });
  } catch (cause) {
    await stop();
    throw cannotListen(settings, cause);
  }
  // Ctrl-C under npm arrives twice: from the terminal, and passed on by npm.
  let stopping: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => void (stopping ??= stop()));
  }
  const shownHost = ["0.0.0.0", "::"].includes(host)
    ? "localhost"
    : isIPv6(host)
      ? `[${host}]`
      : host;
  return `http://${shownHost}:${(app.server.address() as AddressInfo).port}`;
}
