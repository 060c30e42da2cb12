/** What a cached reply is about. A mutation refreshes the replies that share one of its tags. */
export const TAGS = [
  "Assessments",
  "Blocks",
  "Challenges",
  "CheckInCode",
  "Comments",
  "Events",
  "Gym",
  "Invites",
  "Keys",
  "Me",
  "Medals",
  "Members",
  "Notifications",
  "Points",
  "Posts",
  "Presence",
  "Ranking",
  "Reports",
  "Sessions",
  "Sheets",
  "Threads",
] as const;

export type Tag = (typeof TAGS)[number];
