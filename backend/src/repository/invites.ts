import type { InviteState } from "@gym-check/common";
import { sql, type SqlBool } from "kysely";
import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";
import type { NamedRow } from "./posts.ts";
import {
  isActiveMember,
  isUnblocked,
  NAME_COLUMNS,
  type Viewer,
} from "./visibility.ts";

export interface InviteRow extends NamedRow {
  id: string;
  fromId: string;
  at: number;
  /** The viewer's answer; null for the sender. */
  state: InviteState | null;
}

type Selection = { id: string } | { after?: [number, string]; limit: number };

/** Invitations still to come that the viewer sent or received, soonest first. */
export function findInvites(
  db: Queries,
  viewer: Viewer,
  nowMs: number,
  selection: Selection,
): Promise<InviteRow[]> {
  let invites = db
    .selectFrom("invite")
    .innerJoin("account", "account.id", "invite.fromId")
    .leftJoin("inviteRecipient", (join) =>
      join.onRef("inviteId", "=", "invite.id").on("accountId", "=", viewer.id),
    )
    .select(["invite.id", "fromId", "at", "state", ...NAME_COLUMNS])
    .where(
      "invite.id",
      "in",
      db
        .selectFrom("invite")
        .select("id")
        .where("fromId", "=", viewer.id)
        .unionAll(
          db
            .selectFrom("inviteRecipient")
            .select("inviteId as id")
            .where("accountId", "=", viewer.id),
        ),
    )
    .where("at", ">", nowMs)
    .where(isActiveMember)
    .where(isUnblocked(viewer));
  if ("id" in selection) {
    return invites.where("invite.id", "=", selection.id).execute();
  }
  if (selection.after) {
    invites = invites.where(
      sql<SqlBool>`(invite.at, invite.id) > (${sql.join(selection.after)})`,
    );
  }
  return invites
    .orderBy("at")
    .orderBy("invite.id")
    .limit(selection.limit)
    .execute();
}

export function findRecipients(
  db: Queries,
  inviteIds: string[],
): Promise<
  {
    inviteId: string;
    state: InviteState;
    firstName: string;
    lastName: string;
  }[]
> {
  return db
    .selectFrom("inviteRecipient")
    .innerJoin("account", "account.id", "accountId")
    .select(["inviteId", "state", "firstName", "lastName"])
    .where("inviteId", "in", inviteIds)
    .orderBy("searchName")
    .execute();
}

export async function insertInvite(
  db: Queries,
  invite: Tables["invite"],
  toIds: string[],
): Promise<void> {
  await db.insertInto("invite").values(invite).execute();
  await db
    .insertInto("inviteRecipient")
    .values(toIds.map((accountId) => ({ inviteId: invite.id, accountId })))
    .execute();
}

export async function saveAnswer(
  db: Queries,
  recipient: { inviteId: string; accountId: string },
  state: InviteState,
): Promise<void> {
  await db
    .updateTable("inviteRecipient")
    .set({ state })
    .where((where) => where.and(recipient))
    .execute();
}

export async function declinePending(
  db: Queries,
  fromId: string,
  toId: string,
): Promise<void> {
  await db
    .updateTable("inviteRecipient")
    .set({ state: "declined" })
    .where((where) => where.and({ accountId: toId, state: "pending" }))
    .where(
      "inviteId",
      "in",
      db.selectFrom("invite").select("id").where("fromId", "=", fromId),
    )
    .execute();
}
