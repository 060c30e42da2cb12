import type { Pointer } from "@gym-check/common";
import { sql, type Expression, type SqlBool } from "kysely";
import type { Queries } from "../db/database.ts";
import type { Tables } from "../db/tables/index.ts";
import type { FellowRow } from "./fellows.ts";
import {
  acceptsTags,
  isBlockedBy,
  isUnblocked,
  NAME_COLUMNS,
  type Viewer,
} from "./visibility.ts";

type BlockRow = Tables["block"];

/**
 * The person behind what the viewer points at. Someone the viewer has blocked is
 * still found, so that a block can be repeated or followed by a report.
 */
export function findPointedAt(
  db: Queries,
  viewer: Viewer,
  pointer: Pointer,
): Promise<FellowRow | undefined> {
  return db
    .selectFrom("account")
    .select(["id", ...NAME_COLUMNS])
    .where(isPointedAt(viewer, pointer))
    .where((where) => where.or([isUnblocked(viewer), isBlockedBy(viewer)]))
    .executeTakeFirst();
}

function isPointedAt(
  viewer: Viewer,
  { postId, commentId, inviteId, memberId }: Pointer,
): Expression<SqlBool> {
  if (postId) {
    return sql`account.id = (select author_id from post where id = ${postId})`;
  }
  if (commentId) {
    return sql`account.id = (select author_id from comment where id = ${commentId})`;
  }
  if (inviteId) {
    return sql`account.id = (select from_id from invite
      join invite_recipient on invite_id = invite.id
      where invite.id = ${inviteId} and account_id = ${viewer.id})`;
  }
  // With tags off, an id from an old list must not serve to unmask a nickname.
  return sql`account.id = ${memberId} and ${acceptsTags}`;
}

export async function insertBlock(db: Queries, block: BlockRow): Promise<void> {
  await db
    .insertInto("block")
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function deleteBlock(
  db: Queries,
  blockerId: string,
  id: string,
): Promise<{ id: string } | undefined> {
  return db
    .deleteFrom("block")
    .where((where) => where.and({ id, blockerId }))
    .returning("id")
    .executeTakeFirst();
}

export function findBlocks(
  db: Queries,
  blockerId: string,
  before: [number, string] | undefined,
  limit: number,
): Promise<Pick<BlockRow, "id" | "shownName" | "at">[]> {
  let blocks = db
    .selectFrom("block")
    .select(["id", "shownName", "at"])
    .where("blockerId", "=", blockerId);
  if (before) {
    blocks = blocks.where(sql<SqlBool>`(at, id) < (${sql.join(before)})`);
  }
  return blocks
    .orderBy("at", "desc")
    .orderBy("id", "desc")
    .limit(limit)
    .execute();
}

export function findBlocksInvolving(
  db: Queries,
  accountIds: string[],
): Promise<Pick<BlockRow, "blockerId" | "blockedId">[]> {
  return db
    .selectFrom("block")
    .select(["blockerId", "blockedId"])
    .where((where) =>
      where("blockerId", "in", accountIds).or("blockedId", "in", accountIds),
    )
    .execute();
}
