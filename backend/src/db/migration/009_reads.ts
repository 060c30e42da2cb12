import { sql, type SqlBool } from "kysely";
import { defaultsTo, type Migration } from "../columns.ts";
import type { Queries } from "../engine.ts";

const SESSIONS_PER_BATCH = 500;

interface SetRow {
  sessionId: string;
  exerciseIndex: number;
  setIndex: number;
  exerciseName: string;
  weightKg: number;
  reps: number;
  done: number;
}

function bestsOf(rows: SetRow[]): [string, number][] {
  const lifted = rows.filter((row) => row.done === 1 && row.reps > 0);
  return [...Map.groupBy(lifted, (row) => row.exerciseName)].map(
    ([name, sets]) => [name, Math.max(...sets.map((set) => set.weightKg))],
  );
}

/** A workout's sets are always written and read together, so they become one column of its row. */
async function moveSetsIntoSessions(db: Queries): Promise<void> {
  for (const column of ["bests", "sets"]) {
    await db.schema
      .alterTable("session")
      .addColumn(column, "text", defaultsTo("[]"))
      .execute();
  }
  for (let afterId: string | undefined = ""; afterId !== undefined;) {
    const { rows }: { rows: SetRow[] } = await sql<SetRow>`
      select * from set_log where session_id in (
        select distinct session_id from set_log where session_id > ${afterId}
        order by session_id limit ${SESSIONS_PER_BATCH})
      order by session_id, exercise_index, set_index`.execute(db);
    for (const [id, sets] of Map.groupBy(rows, (row) => row.sessionId)) {
      const packed = sets.map((set) => [
        set.exerciseIndex,
        set.setIndex,
        set.exerciseName,
        set.weightKg,
        set.reps,
        set.done,
      ]);
      await sql`update session set sets = ${JSON.stringify(packed)},
        bests = ${JSON.stringify(bestsOf(sets))} where id = ${id}`.execute(db);
    }
    afterId = rows.at(-1)?.sessionId;
  }
  await db.schema.dropTable("set_log").execute();
}

// The added columns let a scan stay in the index. None of them changes at a check-in.
const WIDER_INDEXES: [name: string, table: string, columns: string[]][] = [
  [
    "idx_session_account",
    "session",
    ["account_id", "started_at", "id", "day", "state", "finished_at"],
  ],
  [
    "idx_account_search_name",
    "account",
    ["search_name", "id", "email", "role", "status"],
  ],
  ["idx_sheet_account", "sheet", ["account_id", "active", "position"]],
];

export const reads: Migration = async (db) => {
  await moveSetsIntoSessions(db);

  for (const [name, table, columns] of WIDER_INDEXES) {
    await db.schema.dropIndex(name).execute();
    await db.schema.createIndex(name).on(table).columns(columns).execute();
  }
  await db.schema
    .createIndex("idx_account_staff")
    .on("account")
    .columns(["search_name", "id"])
    .where(sql<SqlBool>`role <> 'member'`)
    .execute();
  await db.schema
    .createIndex("idx_sheet_recent")
    .on("sheet")
    .column("created_at")
    .where(sql<SqlBool>`active = 1`)
    .execute();
};
