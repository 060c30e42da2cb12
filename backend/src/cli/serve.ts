import { databaseLocation, readSettings } from "../config/settings.ts";
import { findGym } from "../repository/gym.ts";
import { listen, requireFreePort } from "./listen.ts";
import { openContext } from "./withGym.ts";

export async function serve(): Promise<void> {
  const settings = readSettings();
  // The port's holder may be the older version, which an upgrade would break.
  await requireFreePort(settings);
  const ctx = await openContext(databaseLocation(settings, "any"), {
    upgrade: true,
  });
  const origin = await listen(ctx, settings);
  const lines = [`Gym Check Workout is listening on ${origin}`];
  if (!(await findGym(ctx.db.read))) {
    lines.push(
      `Set up your gym: ${origin}/app/setup?token=${encodeURIComponent(settings.SETUP_TOKEN)}`,
    );
  }
  console.log(lines.join("\n"));
}
