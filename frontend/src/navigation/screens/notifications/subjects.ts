import type { NotificationSubject, User } from "@gym-check/common";
import type { Tag } from "../../../api/tags";
import { navigationRef } from "../../navigationRef";
import type { TabName } from "../../params";

/** The cached replies that a notification shows to be out of date. */
export const STALE_TAGS: Record<NotificationSubject["type"], Tag[]> = {
  thread: ["Threads"],
  post: ["Posts", "Comments"],
  invite: ["Invites"],
  sheet: ["Sheets"],
  challenge: ["Challenges", "Points"],
  event: ["Events"],
};

function openTab(tab: TabName): void {
  navigationRef.navigate("Tabs", { screen: tab }, { pop: true });
}

export function openSubject(
  subject: NotificationSubject | null,
  reader: User,
): void {
  const isMember = reader.role === "member";
  if (subject?.type === "post")
    return navigationRef.navigate("PostComments", { postId: subject.id });
  if (subject?.type === "thread" && !isMember)
    return navigationRef.navigate("ChatThread", { threadId: subject.id });
  switch (isMember && subject?.type) {
    case "thread":
      return openTab("Chat");
    case "invite":
      return openTab("Community");
    case "sheet":
      return openTab("Workout");
    case "challenge":
      return openTab("Ranking");
    case "event":
      return navigationRef.navigate("Events");
    default:
      return navigationRef.navigate("Notifications");
  }
}

/** A message in the conversation on screen needs no banner. */
export function isOnScreen(subject: NotificationSubject | null): boolean {
  if (subject?.type !== "thread" || !navigationRef.isReady()) return false;
  const route: { name: string; params?: object } | undefined =
    navigationRef.getCurrentRoute();
  const params = route?.params ?? {};
  return (
    route?.name === "Chat" ||
    ("threadId" in params && params.threadId === subject.id)
  );
}
