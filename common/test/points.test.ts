import { describe, expect, it } from "vitest";
import {
  awardsFor,
  bonusesLost,
  compareScores,
  daysLeftInMonth,
  latestMonthDue,
  levelProgress,
  nearestGain,
  previewWorkouts,
  scoreOf,
  streaksOf,
  weekGoal,
  weekProgress,
} from "../src/index.ts";

const at = (day, time = "19:00") => Date.parse(`${day}T${time}:00Z`);
const line = (reason, day, rest = {}) => ({
  reason,
  day,
  atMs: at(day),
  sourceId: null,
  voided: false,
  ...rest,
});
const workout = (day, rest) =>
  line("workout", day, { sourceId: `session ${day}`, ...rest });
const challenge = (rest) => ({
  id: "c",
  title: "March",
  metric: "checkins",
  target: 2,
  startsAt: "2027-03-01",
  endsAt: "2027-03-31",
  bonus: 100,
  ...rest,
});
const brief = (awards) =>
  awards.map(({ amount, reason, day }) => `${amount} ${reason} ${day}`);

describe("awards", () => {
  it("dates a week by its third-earliest workout, whichever arrives last", () => {
    const awards = awardsFor(
      workout("2027-03-08"),
      [workout("2027-03-14"), workout("2027-03-10")],
      [],
    );
    expect(brief(awards)).toEqual([
      "20 workout 2027-03-08",
      "50 week 2027-03-14",
    ]);
    expect(awards[1]).toMatchObject({
      atMs: at("2027-03-14"),
      sourceId: "2027-03-08",
    });
  });

  it("does not count the Sunday before or the Monday after", () => {
    const ledger = ["2027-03-07", "2027-03-09", "2027-03-15"].map((day) =>
      workout(day),
    );
    expect(awardsFor(workout("2027-03-10"), ledger, [])).toHaveLength(1);
  });

  it("keeps a voided day used, without counting it", () => {
    const ledger = [
      workout("2027-03-08", { voided: true }),
      workout("2027-03-09"),
    ];
    expect(awardsFor(workout("2027-03-08"), ledger, [])).toEqual([]);
    expect(awardsFor(workout("2027-03-10"), ledger, [])).toHaveLength(1);
  });

  it("pays only the challenges of the action's kind and dates that have a bonus", () => {
    const challenges = [
      challenge({ id: "met", bonus: 70 }),
      challenge({ id: "other kind", metric: "workouts", target: 1 }),
      challenge({ id: "over", target: 1, endsAt: "2027-03-01" }),
      challenge({ id: "no bonus", bonus: 0 }),
    ];
    const awards = awardsFor(
      line("checkin", "2027-03-31"),
      [line("checkin", "2027-03-01")],
      challenges,
    );
    expect(brief(awards)).toEqual([
      "10 checkin 2027-03-31",
      "70 challenge 2027-03-31",
    ]);
  });

  it("pays each event once, and writes no line for one without points", () => {
    const event = (sourceId, amount) =>
      line("event", "2027-03-08", { sourceId, amount });
    expect(awardsFor(event("a", 30), [event("a", 30)], [])).toEqual([]);
    expect(awardsFor(event("b", 0), [], [])).toEqual([]);
    expect(brief(awardsFor(event("b", 30), [event("a", 30)], []))).toEqual([
      "30 event 2027-03-08",
    ]);
  });

  it("takes a bonus back only when its goal is no longer met", () => {
    const bonus = line("week", "2027-03-10", { sourceId: "2027-03-08" });
    const ledger = [
      workout("2027-03-08", { voided: true }),
      workout("2027-03-09"),
      workout("2027-03-10"),
      bonus,
    ];
    const goals = [weekGoal("2027-03-08")];
    expect(bonusesLost(goals, ledger)).toEqual([bonus]);
    expect(bonusesLost(goals, [...ledger, workout("2027-03-11")])).toEqual([]);
  });
});

describe("levels, weeks and streaks", () => {
  it.each([
    [0, 1, 500],
    [499, 1, 1],
    [500, 2, 500],
    [1480, 3, 20],
  ])(
    "puts %i points on level %i, %i from the next",
    (points, level, pointsToNext) => {
      expect(levelProgress(points)).toMatchObject({ level, pointsToNext });
    },
  );

  it.each([
    [[], 0, 0],
    [["2027-01-04"], 1, 1],
    [["2026-12-28", "2026-12-21"], 2, 2],
    [["2026-12-14", "2026-12-21"], 0, 2],
    [["2026-12-07", "2026-12-14", "2026-12-21", "2027-01-04"], 1, 3],
  ])(
    "reads the weeks %j on Sunday 10 January as streak %i, best %i",
    (weeks, weekStreak, bestStreak) => {
      expect(streaksOf(weeks, "2027-01-10")).toEqual({
        weekStreak,
        bestStreak,
      });
    },
  );

  it("marks the days of the week on which a workout scored", () => {
    const ledger = [
      workout("2027-03-08"),
      line("checkin", "2027-03-09"),
      workout("2027-03-10", { voided: true }),
      workout("2027-03-14"),
    ];
    const week = weekProgress(ledger, "2027-03-14");
    expect(week.days.map((day) => Number(day.scored))).toEqual([
      1, 0, 0, 0, 0, 0, 1,
    ]);
    expect(week).toMatchObject({ scoredDays: 2, completed: false });
  });
});

describe("standings", () => {
  it("orders by points, then the earlier last entry, then the earlier recorded", () => {
    const order = [
      { points: 30, lastAt: 9, lastEntryId: 9 },
      { points: 20, lastAt: 1, lastEntryId: 8 },
      { points: 20, lastAt: 2, lastEntryId: 3 },
      { points: 20, lastAt: 2, lastEntryId: 4 },
    ];
    expect(order.toReversed().sort(compareScores)).toEqual(order);
  });

  it("keeps the latest instant when an older workout syncs", () => {
    const entries = [
      { id: 1, amount: 10, at: 500 },
      { id: 2, amount: 20, at: 100 },
    ];
    expect(scoreOf(entries)).toEqual({
      points: 30,
      lastAt: 500,
      lastEntryId: 1,
    });
  });

  it("closes a month at the gym's noon on the 1st", () => {
    const noon = Date.parse("2027-01-01T12:00:00+13:00");
    expect(latestMonthDue(noon - 1, "Pacific/Auckland")).toBe("2026-11");
    expect(latestMonthDue(noon, "Pacific/Auckland")).toBe("2026-12");
  });

  it("counts the days after today", () => {
    expect(
      ["2027-03-12", "2028-02-28", "2027-12-31"].map(daysLeftInMonth),
    ).toEqual([19, 1, 0]);
  });
});

describe("the preview of queued workouts", () => {
  const queued = (day, rest) => ({
    sessionId: `session ${day}`,
    startedAtMs: at(day, "18:00"),
    finishedAtMs: at(day),
    sets: [{ done: true }],
    ...rest,
  });
  const known = {
    timeZone: "UTC",
    recent: [workout("2027-03-08")],
    challenges: [challenge({ metric: "workouts" })],
  };

  it("counts each workout toward the next one's bonuses and explains every zero", () => {
    const previews = previewWorkouts(
      known,
      [
        queued("2027-03-01"),
        queued("2027-03-09"),
        queued("2027-03-09", { sessionId: "again" }),
        queued("2027-03-10", { sets: [] }),
        queued("2027-03-11"),
      ],
      at("2027-03-11"),
    );
    expect(
      previews.map(
        (preview) => preview.noPointsReason ?? brief(preview.awards),
      ),
    ).toEqual([
      "synced_too_late",
      ["20 workout 2027-03-09", "100 challenge 2027-03-09"],
      "already_scored_that_day",
      "no_sets_done",
      ["20 workout 2027-03-11", "50 week 2027-03-11"],
    ]);
    expect(known.recent).toHaveLength(1);
  });

  it("expects nothing more from a workout that the total already holds", () => {
    expect(
      previewWorkouts(known, [queued("2027-03-08")], at("2027-03-09")),
    ).toEqual([{ sessionId: "session 2027-03-08", awards: [] }]);
  });
});

describe("the nearest gain", () => {
  const twoDays = [workout("2027-03-08"), workout("2027-03-10")];
  it.each([
    ["Three days make the week.", 0, [], [], "2027-03-08"],
    ["One more day makes the week.", 1480, twoDays, [], "2027-03-12"],
    ["One more workout reaches level 4.", 1480, [], [], "2027-03-12"],
    ["One more check-in reaches level 2.", 490, [], [], "2027-03-12"],
    [
      "One more check-in completes “March”.",
      0,
      [line("checkin", "2027-03-02")],
      [challenge()],
      "2027-03-08",
    ],
    // Too few days are left for the week, and the challenge has not begun.
    [
      "460 points to level 2.",
      40,
      [workout("2027-03-08"), workout("2027-03-14")],
      [challenge({ startsAt: "2027-03-15" })],
      "2027-03-14",
    ],
  ])("says: %s", (sentence, total, recent, challenges, today) => {
    expect(nearestGain({ total, recent, challenges }, today)).toBe(sentence);
  });

  it.each([
    [400, "80 points to level 2."],
    [470, "One more check-in reaches level 2."],
    [480, "Level 2 is waiting to sync."],
  ])("counts 20 waiting points on top of %i", (total, sentence) => {
    const sunday = "2027-03-14";
    const waiting = [{ ...workout(sunday), amount: 20 }];
    expect(
      nearestGain({ total, recent: [], challenges: [] }, sunday, waiting),
    ).toBe(sentence);
  });
});
