import type { Entry } from "@gym-check/common";
import type { ComponentProps, ReactNode } from "react";
import { SectionLabel } from "../../../../components";
import { useToday } from "../../../../hooks/useToday";
import { formatDate, formatDay } from "../../../../utils/formatDate";
import { explainEntry, toAward } from "../wording";
import { AwardLine } from "./AwardLine";

interface Props extends Pick<
  ComponentProps<typeof AwardLine>,
  "fact" | "action"
> {
  entry: Entry;
  /** The line above. A new day gets a heading. */
  previous?: Entry;
}

export function EntryLine({ entry, previous, ...extras }: Props): ReactNode {
  const thisYear = useToday().slice(0, 4);
  const nameDay = entry.day.startsWith(thisYear) ? formatDay : formatDate;
  return (
    <>
      {entry.day !== previous?.day && (
        <SectionLabel label={nameDay(entry.day)} spacious />
      )}
      <AwardLine
        award={toAward(entry)}
        note={explainEntry(entry)}
        {...extras}
      />
    </>
  );
}
