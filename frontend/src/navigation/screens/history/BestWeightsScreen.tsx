import { type BestWeight, daysBetween } from "@gym-check/common";
import { type ReactNode, useState } from "react";
import { useListBestWeightsQuery } from "../../../api/sessionsApi";
import {
  EmptyState,
  ListRow,
  type Metric,
  Metrics,
  PagedList,
  Screen,
  ScreenHeading,
  SectionLabel,
  SegmentedControl,
  shownData,
} from "../../../components";
import { useToday } from "../../../hooks/useToday";
import { formatNumber } from "../../../utils/format";
import { formatDate } from "../../../utils/formatDate";
import { formatKg } from "../../../utils/sessionMetrics";
import type { ScreenProps } from "../../params";
import { WeightChart } from "./components/WeightChart";

/** Each value is a number of days. */
const PERIODS = [
  { value: 31, label: "Month" },
  { value: 92, label: "3 months" },
  { value: 366, label: "Year" },
  { value: Infinity, label: "All" },
];

export function BestWeightsScreen({
  route,
}: ScreenProps<"BestWeights">): ReactNode {
  const { exerciseName } = route.params;
  const query = useListBestWeightsQuery({ query: { exerciseName } });
  const today = useToday();
  const [periodDays, setPeriodDays] = useState(Infinity);
  const bests = shownData(query)?.bests ?? [];
  const shown = bests.filter(({ day }) => daysBetween(day, today) < periodDays);
  const latest = bests.at(-1);
  return (
    <Screen scroll={false}>
      <PagedList
        query={{ ...query, data: query.data && { pages: [shown] } }}
        itemsOf={(page) => [...page].reverse()}
        keyOf={({ day }) => day}
        gap={6}
        screenful={8}
        header={
          <>
            <ScreenHeading eyebrow="Best weight" title={exerciseName} />
            {latest && (
              <>
                <Metrics items={summarise(bests, latest)} />
                <SegmentedControl
                  label="Period"
                  options={PERIODS}
                  value={periodDays}
                  onChange={setPeriodDays}
                />
                <WeightChart bests={shown} />
              </>
            )}
            {shown.length > 0 && <SectionLabel label="By day" />}
          </>
        }
        renderItem={({ day, weightKg }) => (
          <ListRow title={formatDate(day)} value={formatKg(weightKg)} />
        )}
        empty={
          !latest && (
            <EmptyState message="No set of this exercise has reached the gym yet." />
          )
        }
      />
    </Screen>
  );
}

function summarise(bests: BestWeight[], latest: BestWeight): Metric[] {
  const recordKg = Math.max(...bests.map((best) => best.weightKg));
  return [
    { label: "Record", value: formatKg(recordKg) },
    { label: "Latest", value: formatKg(latest.weightKg) },
    { label: "Days", value: formatNumber(bests.length) },
  ];
}
