import { monthOf, type PointsSummary } from "@gym-check/common";
import type { ReactNode } from "react";
import { Metrics } from "../../../../components";
import { formatNumber } from "../../../../utils/format";
import { formatMonth } from "../../../../utils/formatDate";

export function PointsTotals({
  summary,
}: {
  summary?: PointsSummary;
}): ReactNode {
  if (!summary) return null;
  return (
    <Metrics
      large
      items={[
        { label: "Total", value: formatNumber(summary.total) },
        {
          label: formatMonth(monthOf(summary.today)),
          value: formatNumber(summary.monthPoints),
        },
        { label: "Best streak", value: formatNumber(summary.bestStreak) },
      ]}
    />
  );
}
