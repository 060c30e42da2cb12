import {
  dayAt,
  daysBetween,
  type Account,
  type ListedMember,
  type Role,
} from "@gym-check/common";
import { formatCount } from "../../../utils/format";

export const ROLE_LABELS: Record<Role, string> = {
  member: "Member",
  instructor: "Instructor",
  admin: "Admin",
};

export function describeStatus(account: Account): string {
  if (account.status !== "active") return "Deactivated";
  if (account.underage) return "Blocked: under 18";
  return account.activated ? "Active" : "Not signed in yet";
}

export function describeLastVisit(
  { lastCheckInAt }: ListedMember,
  today: string,
  timeZone: string,
): string {
  if (lastCheckInAt === null) return "Never";
  const days = daysBetween(dayAt(Date.parse(lastCheckInAt), timeZone), today);
  if (days <= 0) return "Today";
  return days === 1 ? "Yesterday" : `${formatCount(days, "day")} ago`;
}
