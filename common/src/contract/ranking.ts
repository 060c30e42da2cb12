import { z } from "zod";
import { acknowledged, id, month, next, pageQuery } from "./fields.ts";
import { route } from "./route.ts";

const rankingQuery = pageQuery.extend({
  /** Blank, like a blank cursor, is the same as none. */
  month: month.or(z.literal("")).optional(),
});
export type RankingQuery = z.infer<typeof rankingQuery>;

const rankingRow = z.object({
  position: z.int(),
  name: z.string(),
  points: z.int(),
});
export type RankingRow = z.infer<typeof rankingRow>;

const medalHolder = z.object({ rank: z.int(), name: z.string() });

const rankingPage = z.object({
  month,
  /** `counting` lasts from the month's end until noon on the 1st. */
  state: z.enum(["open", "counting", "closed"]),
  /** Whole days after today. Null unless this is the current month. */
  daysLeft: z.int().nullable(),
  /** The range of months that can be browsed. */
  firstMonth: month,
  currentMonth: month,
  /** The month before `month` has not closed, so its medals are still being counted. */
  medalsPending: z.boolean(),
  next,
});
export type RankingPage = z.infer<typeof rankingPage>;

export const ranking = rankingPage.extend({
  /** Hidden members are left out, so positions can skip. */
  rows: z.array(rankingRow),
  /** Those of the month before `month`. */
  medals: z.array(medalHolder),
  me: z
    .object({
      position: z.int(),
      points: z.int(),
      /** Points behind the place above; 0 in a tie, null in first place. */
      gap: z.int().nullable(),
    })
    .nullable(),
  /** The caller's own rank among those medals, given also to a hidden member. */
  myMedal: z.int().nullable(),
});
export type Ranking = z.infer<typeof ranking>;

const identified = { memberId: id, hidden: z.boolean() };

export const staffRanking = rankingPage.extend({
  rows: z.array(rankingRow.extend(identified)),
  medals: z.array(medalHolder.extend(identified)),
});
export type StaffRanking = z.infer<typeof staffRanking>;

export const medal = z.object({
  month,
  rank: z.int(),
  /** False until the app has announced it. */
  announced: z.boolean(),
});
export type Medal = z.infer<typeof medal>;

export const rankingRoutes = {
  getRanking: route({
    method: "GET",
    path: "/ranking",
    summary:
      "A month's ranking (by default this month's) and the caller's place",
    access: "signedIn",
    query: rankingQuery,
    response: ranking,
  }),
  getStaffRanking: route({
    method: "GET",
    path: "/staff/ranking",
    summary: "A month's ranking with real names and hidden members",
    access: "staff",
    query: rankingQuery,
    response: staffRanking,
  }),
  listMedals: route({
    method: "GET",
    path: "/medals",
    summary: "The member's medals, latest first",
    access: "member",
    response: z.object({ medals: z.array(medal) }),
  }),
  markMedalAnnounced: route({
    method: "POST",
    path: "/medals/:month/announced",
    summary: "Record that the member has been shown this medal",
    access: "member",
    params: z.object({ month }),
    response: acknowledged,
  }),
};
