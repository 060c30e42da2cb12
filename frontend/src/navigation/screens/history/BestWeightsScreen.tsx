import { type BestWeight, daysBetween } from "@gym-check/common";
import { type ReactNode, useState } from "react";
import { useListBestWeightsQuery } from "../../../api/sessionsApi";
import {
  EmptyState,
  ListRow,
  Metrics,
  QueryState,
  Screen,
  SectionLabel,
  SegmentedControl,
  Stack,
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
  return (
    <Screen eyebrow="Best weight" title={exerciseName}>
      <QueryState query={query}>
        {({ bests }) => <Progress bests={bests} />}
      </QueryState>
    </Screen>
  );
}

function Progress({ bests }: { bests: BestWeight[] }): ReactNode {
  const today = useToday();
  const [periodDays, setPeriodDays] = useState(Infinity);
  const latest = bests.at(-1);
  if (!latest) {
    return (
      <EmptyState message="No set of this exercise has reached the gym yet." />
    );
  }
  const recordKg = Math.max(...bests.map((best) => best.weightKg));
  const shown = bests.filter(({ day }) => daysBetween(day, today) < periodDays);
  return (
    <>
      <Metrics
        items={[
          { label: "Record", value: formatKg(recordKg) },
          { label: "Latest", value: formatKg(latest.weightKg) },
          { label: "Days", value: formatNumber(bests.length) },
        ]}
      />
      <SegmentedControl
        label="Period"
        options={PERIODS}
        value={periodDays}
        onChange={setPeriodDays}
      />
      <WeightChart bests={shown} />
      {shown.length > 0 && <SectionLabel label="By day" />}
      <Stack gap={6}>
        {[...shown].reverse().map(({ day, weightKg }) => (
          <ListRow
            key={day}
            title={formatDate(day)}
            value={formatKg(weightKg)}
          />
        ))}
      </Stack>
    </>
  );
}
