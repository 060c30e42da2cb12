import { sql } from "kysely";
import { expect, test } from "vitest";
import { postgresUrl } from "../support/databases.ts";
import { openGym } from "../support/gym.ts";

test.runIf(postgresUrl)(
  "a stalled write is limited to 30 s, by no sign-in parameter that a pooler would refuse",
  async () => {
    const { ctx } = await openGym();
    const { rows } = await ctx.db.write((tx) =>
      sql`select setting, source from pg_settings
        where name = 'idle_in_transaction_session_timeout'`.execute(tx),
    );
    // The source of a sign-in parameter is "client".
    expect(rows).toEqual([{ setting: "30000", source: "session" }]);
  },
);
