import type { NotificationCategory } from "@gym-check/common";

export const CATEGORY_LABELS: Record<NotificationCategory, string> = {
  chat: "Chat",
  workout: "Workout sheets",
  challenges: "Challenges",
  events: "Events",
  community: "Community",
  gym_news: "Gym news",
};
