import {
  addMonths,
  daysLeftInMonth,
  MONTH_CLOSE_TIME,
  monthOf,
  type RankingPage,
} from "@gym-check/common";
import type { ReactNode } from "react";
import { RoundButton, ScreenHeading } from "../../../../components";
import { useToday } from "../../../../hooks/useToday";
import { formatCount } from "../../../../utils/format";
import { formatMonth } from "../../../../utils/formatDate";

interface Props {
  /** Undefined follows the current month, also when that changes. */
  chosen: string | undefined;
  page: RankingPage | undefined;
  onChoose: (month: string | undefined) => void;
}

/** Counts from `today`, because with no connection the page can be days old. */
function standing({ state, month }: RankingPage, today: string): string {
  if (state === "closed") return "Final ranking";
  if (state === "counting") return `Closes at ${MONTH_CLOSE_TIME}`;
  if (month < monthOf(today)) return "Month ended";
  const daysLeft = daysLeftInMonth(today);
  return daysLeft ? `${formatCount(daysLeft, "day")} left` : "Last day";
}

export function MonthHeading({ chosen, page, onChoose }: Props): ReactNode {
  const today = useToday();
  const current = page?.currentMonth ?? monthOf(today);
  const month = chosen ?? current;
  const step = (months: number): void => {
    const next = addMonths(month, months);
    onChoose(next >= current ? undefined : next);
  };
  return (
    <ScreenHeading
      eyebrow={page ? standing(page, today) : "Ranking"}
      title={formatMonth(month, month.slice(0, 4) !== current.slice(0, 4))}
      actions={
        <>
          <RoundButton
            icon="chevron-back"
            label="Earlier month"
            disabled={!page || month <= page.firstMonth}
            onPress={() => step(-1)}
          />
          <RoundButton
            icon="chevron-forward"
            label="Later month"
            disabled={month >= current}
            onPress={() => step(1)}
          />
        </>
      }
    />
  );
}
