import { PAGE_SIZE } from "@gym-check/common";
import { z } from "zod";
import { Refusal } from "./refusal.ts";

/** Query this many rows: the extra one shows that another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** The usual sort key: an instant, then an id. */
export const instantAndId = z.tuple([z.int(), z.uuid()]);

export function decodeCursor<Key>(
  cursor: string | undefined,
  key: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new Refusal(
      400,
      "invalid_cursor",
      "The cursor is not one that this list returned",
    );
  }
}

/** A cursor is only encoded, not secret: `keyOf` must not return what the reader may not see. */
export function toPage<Row>(
  rows: Row[],
  keyOf: (row: Row) => unknown,
): { items: Row[]; next: string | null } {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE),
    next:
      last === undefined
        ? null
        : Buffer.from(JSON.stringify(keyOf(last))).toString("base64url"),
  };
}
