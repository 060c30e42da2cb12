import { displayName, fullName, type TaggableMember } from "@gym-check/common";
import { z } from "zod";
import type { Queries } from "../db/database.ts";
import { findTaggable } from "../repository/fellows.ts";
import type { NamedRow } from "../repository/posts.ts";
import type { Viewer } from "../repository/visibility.ts";
import type { Context } from "./context.ts";
import { decodeCursor, PAGE_QUERY_LIMIT, toPage } from "./paging.ts";
import { Refusal } from "./refusal.ts";

/** Staff see real names, and go by their own, except that a promotion must not unmask earlier posts. */
export function nameFor(viewer: Viewer, person: NamedRow): string {
  const goesByChoice =
    person.role === "member" ||
    person.displayMode === "nickname" ||
    person.displayMode === "hidden";
  return viewer.role === "member" && goesByChoice
    ? displayName(person)
    : fullName(person);
}

export async function listTaggable(
  ctx: Context,
  viewer: Viewer,
  { search = "", cursor }: { search?: string; cursor?: string },
): Promise<{ members: TaggableMember[]; next: string | null }> {
  const rows = await findTaggable(ctx.db.read, viewer, {
    search,
    afterId: decodeCursor(cursor, z.uuid()),
    limit: PAGE_QUERY_LIMIT,
  });
  const { items, next } = toPage(rows, (row) => row.id);
  return {
    members: items.map((row) => ({ id: row.id, name: fullName(row) })),
    next,
  };
}

/** The ids without repeats. The refusal is the same for every cause, so it announces no block. */
export async function requireTaggable(
  db: Queries,
  viewer: Viewer,
  memberIds: string[],
): Promise<string[]> {
  const ids = [...new Set(memberIds)];
  if (ids.length === 0) return ids;
  if ((await findTaggable(db, viewer, { ids })).length < ids.length) {
    throw new Refusal(
      403,
      "member_unavailable",
      "Someone you chose cannot be tagged or invited",
    );
  }
  return ids;
}
