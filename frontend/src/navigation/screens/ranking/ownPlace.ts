import type { Ranking } from "@gym-check/common";
import { formatNumber, formatOrdinal } from "../../../utils/format";

/** What stands between the member and the place above. */
export function describeGap({ me, state }: Ranking): string {
  if (!me) return state === "open" ? "Check in to join" : "No points";
  if (me.gap === null)
    return state === "closed" ? "First place" : "In the lead";
  const above = formatOrdinal(me.position - 1);
  return me.gap === 0
    ? `Tied, ${above} got there first`
    : `${formatNumber(me.gap)} behind ${above}`;
}

/** Places can shift between two pages, so the member's own comes from the page that lists them, or else the newest. */
export function pageWithOwnPlace(
  pages: readonly Ranking[],
): Ranking | undefined {
  return (
    pages.findLast(({ rows, me }) =>
      rows.some(({ position }) => position === me?.position),
    ) ?? pages.at(-1)
  );
}
