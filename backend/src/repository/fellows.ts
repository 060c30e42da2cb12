import { sql, type SqlBool } from "kysely";
import type { Queries } from "../db/database.ts";
import type { NamedRow } from "./posts.ts";
import { matchesSearch } from "./search.ts";
import {
  acceptsTags,
  isActiveMember,
  isUnblocked,
  NAME_COLUMNS,
  type Viewer,
} from "./visibility.ts";

export type FellowRow = NamedRow & { id: string };

type FellowFilter =
  { ids: string[] } | { search: string; afterId?: string; limit: number };

/** The members whom the viewer may tag or invite, by name. */
export function findTaggable(
  db: Queries,
  viewer: Viewer,
  filter: FellowFilter,
): Promise<FellowRow[]> {
  let members = db
    .selectFrom("account")
    .select(["id", ...NAME_COLUMNS])
    .where("id", "!=", viewer.id)
    .where(acceptsTags)
    .where(isUnblocked(viewer));
  if ("ids" in filter) return members.where("id", "in", filter.ids).execute();

  members = members.where(matchesSearch(filter.search, ["searchName"]));
  if (filter.afterId) {
    members = members.where(
      sql<SqlBool>`(search_name, id) > (select search_name, id from account where id = ${filter.afterId})`,
    );
  }
  return members
    .orderBy("searchName")
    .orderBy("id")
    .limit(filter.limit)
    .execute();
}

export function findCheckedInSince(
  db: Queries,
  sinceMs: number,
  limit: number,
): Promise<FellowRow[]> {
  return db
    .selectFrom("account")
    .select(["id", ...NAME_COLUMNS])
    .where("lastCheckInAt", ">", sinceMs)
    .where("displayMode", "!=", "hidden")
    .where(isActiveMember)
    .orderBy("lastCheckInAt", "desc")
    .orderBy("id")
    .limit(limit)
    .execute();
}
