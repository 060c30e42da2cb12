import { foldForSearch } from "@gym-check/common";
import { sql, type RawBuilder, type SqlBool } from "kysely";

/** Every word typed occurs in one of these folded columns. Nothing typed is a wildcard. */
export function matchesSearch(
  search: string,
  columns: string[],
): RawBuilder<SqlBool> {
  const conditions = (foldForSearch(search).match(/\S+/g) ?? []).map((word) => {
    const pattern = `%${word.replace(/[!%_]/g, "!$&")}%`;
    const places = columns.map(
      (column) => sql`${sql.ref(column)} like ${pattern} escape '!'`,
    );
    return sql`(${sql.join(places, sql` or `)})`;
  });
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}
