import { HOUR_MS } from "@gym-check/common";
import type { Limit } from "../security/throttle.ts";

function hourly(name: string, max: number): Limit {
  return {
    name,
    max,
    windowMs: HOUR_MS,
    message: `You can send ${max} ${name} an hour. Try again later`,
  };
}

/** Each is counted per account. */
export const COMMUNITY_LIMITS = {
  comments: hourly("comments", 120),
  invitations: hourly("invitations", 30),
  posts: hourly("posts", 60),
  reports: hourly("reports", 30),
  uploads: hourly("files", 60),
};
