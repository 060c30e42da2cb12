import { randomUUID } from "node:crypto";
import { PostgresDialect, sql } from "kysely";
import pg from "pg";
import { createQueries, type Engine } from "./engine.ts";
import type { DatabaseEvent } from "./events.ts";

/** Channels span a database, whose other schemas may hold other gyms. */
const CHANNEL_SQL = "concat('gym_check_', md5(current_schema()))";
const WRITE_LOCK = 47_001;
const RECONNECT_MS = 500;

interface Announcement {
  origin: string;
  event: DatabaseEvent;
}

// The query that was running reports the failure; without a listener it would also end the process.
const ignoreConnectionError = (): void => undefined;

/** When `pg` itself gives up on a sign-in it leaves the socket open, which keeps the process alive. */
class Client extends pg.Client {
  constructor(settings?: pg.ClientConfig) {
    super(settings);
    this.connection.on("error", () => this.connection.stream.destroy());
  }
}

export function openPostgres(connectionString: string): Engine {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const settings: pg.ClientConfig = {
    connectionString,
    types,
    // A machine that loses power closes no connection, and by default the system asks after two hours.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 10_000,
  };
  const pool = new pg.Pool({
    ...settings,
    Client,
    // Frees the write lock when its holder hangs or vanishes. PgBouncer refuses this as a sign-in parameter.
    onConnect: (client) =>
      client.query("set idle_in_transaction_session_timeout = '30s'"),
  });
  pool.on("error", ignoreConnectionError);
  pool.on("connect", (client) => client.on("error", ignoreConnectionError));
  const read = createQueries(new PostgresDialect({ pool }));

  const origin = randomUUID();
  let listener: pg.Client | undefined;
  let reconnection: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen(
    onEvent: (event: DatabaseEvent) => void,
  ): Promise<void> {
    const client = new Client(settings);
    listener = client;
    client.on("error", ignoreConnectionError);
    client.on("notification", ({ payload }) => {
      if (!payload) return;
      const announcement = JSON.parse(payload) as Announcement;
      if (announcement.origin !== origin) onEvent(announcement.event);
    });
    client.once("end", () => {
      if (closed) return;
      reconnection = setTimeout(() => {
        listen(onEvent).then(
          () => onEvent({ type: "eventsMissed" }),
          ignoreConnectionError,
        );
      }, RECONNECT_MS);
    });
    await client.connect();
    const { rows } = await client.query<{ channel: string }>(
      `select ${CHANNEL_SQL} as channel`,
    );
    await client.query(`listen ${rows[0]?.channel}`);
  }

  return {
    name: "postgres",
    read,
    // One writer at a time, as in SQLite: the rules need no second, concurrent form.
    exclusively: (work) =>
      read.transaction().execute(async (queries) => {
        await sql`select pg_advisory_xact_lock(${WRITE_LOCK})`.execute(queries);
        await work({
          queries,
          run: (statement) => sql.raw(statement).execute(queries),
          announce(events) {
            const payloads = events.map((event) =>
              JSON.stringify({ origin, event } satisfies Announcement),
            );
            return sql`select pg_notify(${sql.raw(CHANNEL_SQL)}, payload) from unnest(${payloads}::text[]) as payload`.execute(
              queries,
            );
          },
        });
      }),
    snapshot: (work) =>
      read.transaction().setIsolationLevel("repeatable read").execute(work),
    start: listen,
    // PostgreSQL reuses the space of deleted rows on its own schedule.
    scrub: () => Promise.resolve(),
    compact: () => Promise.resolve(),
    async close() {
      closed = true;
      clearTimeout(reconnection);
      await Promise.all([listener?.end(), pool.end()]);
    },
  };
}
