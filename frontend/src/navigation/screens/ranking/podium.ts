import {
  addMonths,
  MEDALS_PER_MONTH,
  type Ranking,
  type RankingPage,
  type RankingRow,
  type StaffRanking,
} from "@gym-check/common";

export interface Podium {
  month: string;
  /** The month has ended and not yet closed. */
  pending: boolean;
  medals: Ranking["medals"];
}

/** The running month shows the medals of the month before; an earlier month shows its own. */
function podiumOf(
  page: RankingPage,
  medalsBefore: Podium["medals"],
  rows: readonly RankingRow[],
): Podium {
  if (page.state === "open") {
    const month = addMonths(page.month, -1);
    return { month, pending: page.medalsPending, medals: medalsBefore };
  }
  return {
    month: page.month,
    pending: page.state === "counting",
    medals: rows
      .filter(({ position }) => position <= MEDALS_PER_MONTH)
      .map(({ position, name }) => ({ rank: position, name })),
  };
}

/** A hidden member is left out of the lists, yet still sees their own medal. */
export function memberPodium(firstPage: Ranking): Podium {
  const { state, medals, rows, me, myMedal } = firstPage;
  const podium = podiumOf(firstPage, medals, rows);
  const own = state === "open" ? myMedal : me?.position;
  if (!own || own > MEDALS_PER_MONTH) return podium;
  if (podium.medals.some(({ rank }) => rank === own)) return podium;
  return {
    ...podium,
    medals: [...podium.medals, { rank: own, name: "You" }].sort(
      (a, b) => a.rank - b.rank,
    ),
  };
}

function markHidden<Person extends { name: string; hidden: boolean }>(
  person: Person,
): Person {
  return person.hidden
    ? { ...person, name: `${person.name} (hidden)` }
    : person;
}

export function staffPodium(firstPage: StaffRanking): Podium {
  const { medals, rows } = firstPage;
  return podiumOf(firstPage, medals.map(markHidden), rows.map(markHidden));
}
