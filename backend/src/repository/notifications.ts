import type {
  DisplayMode,
  NotificationCategory,
  Role,
} from "@gym-check/common";
import type {
  Expression,
  ExpressionBuilder,
  Insertable,
  Selectable,
  SelectQueryBuilder,
  SqlBool,
} from "kysely";
import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";

/** With the actor's name as it is now. */
export type NotificationRow = Selectable<Tables["notification"]> & {
  role: Role | null;
  firstName: string | null;
  lastName: string | null;
  nickname: string | null;
  displayMode: DisplayMode | null;
};

export interface Reader {
  id: string;
  role: Role;
  activatedAt: number | null;
  notifPrefs: string;
  readUpToId: number | null;
}

export function audienceOf(role: Role): "members" | "staff" {
  return role === "member" ? "members" : "staff";
}

function selectNotifications(
  db: Queries,
): SelectQueryBuilder<Tables, "notification", NotificationRow> {
  return db
    .selectFrom("notification")
    .leftJoin("account", "account.id", "notification.actorId")
    .selectAll("notification")
    .select(["role", "firstName", "lastName", "nickname", "displayMode"]);
}

// What was sent to everyone before an account's first sign-in is not its news.
function addressedTo(
  eb: ExpressionBuilder<Tables, "notification">,
  reader: Reader,
): Expression<SqlBool> {
  return eb.or([
    eb("recipientId", "=", reader.id),
    eb.and([
      eb("audience", "=", audienceOf(reader.role)),
      eb("at", ">=", reader.activatedAt ?? 0),
    ]),
  ]);
}

export async function insertNotification(
  db: Queries,
  row: Insertable<Tables["notification"]>,
): Promise<number> {
  const { id } = await db
    .insertInto("notification")
    .values(row)
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export function findNotification(
  db: Queries,
  id: number,
): Promise<NotificationRow | undefined> {
  return selectNotifications(db)
    .where("notification.id", "=", id)
    .executeTakeFirst();
}

export function findReaders(db: Queries, ids: string[]): Promise<Reader[]> {
  return db
    .selectFrom("account")
    .leftJoin("inbox", "inbox.accountId", "account.id")
    .select(["id", "role", "activatedAt", "notifPrefs", "readUpToId"])
    .where("id", "in", ids)
    .execute();
}

export function findInboxPage(
  db: Queries,
  reader: Reader,
  beforeId: number | undefined,
  limit: number,
): Promise<NotificationRow[]> {
  let query = selectNotifications(db).where((eb) => addressedTo(eb, reader));
  if (beforeId !== undefined)
    query = query.where("notification.id", "<", beforeId);
  return query.orderBy("notification.id", "desc").limit(limit).execute();
}

export function countUnreadByCategory(
  db: Queries,
  reader: Reader,
): Promise<{ category: NotificationCategory; count: number }[]> {
  return db
    .selectFrom("notification")
    .select((eb) => ["category", eb.fn.countAll<number>().as("count")])
    .where((eb) => addressedTo(eb, reader))
    .where("id", ">", reader.readUpToId ?? 0)
    .groupBy("category")
    .execute();
}

export async function saveReadMark(
  db: Queries,
  accountId: string,
  readUpToId: number,
): Promise<void> {
  await db
    .insertInto("inbox")
    .values({ accountId, readUpToId })
    .onConflict((conflict) =>
      conflict.column("accountId").doUpdateSet({ readUpToId }),
    )
    .execute();
}

/** With `actorId`, only those which that person caused. */
export async function deleteNotificationsAbout(
  db: Queries,
  subjectId: string,
  actorId?: string,
): Promise<void> {
  let query = db.deleteFrom("notification").where("subjectId", "=", subjectId);
  if (actorId) query = query.where("actorId", "=", actorId);
  await query.execute();
}

/** For those titled "<news>: <the subject's title>". They keep their place, and are not pushed again. */
export async function renameInNotifications(
  db: Queries,
  subject: { id: string; title: string },
  title: string,
): Promise<void> {
  await db
    .updateTable("notification")
    .set((eb) => ({
      title: eb.fn<string>("replace", [
        "title",
        eb.val(`: ${subject.title}`),
        eb.val(`: ${title}`),
      ]),
    }))
    .where("subjectId", "=", subject.id)
    .execute();
}

export async function deleteNotificationsBetween(
  db: Queries,
  oneId: string,
  otherId: string,
): Promise<void> {
  await db
    .deleteFrom("notification")
    .where("actorId", "in", [oneId, otherId])
    .where("recipientId", "in", [oneId, otherId])
    .execute();
}
