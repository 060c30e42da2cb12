import { accountRoutes } from "./accounts.ts";
import { authRoutes } from "./auth.ts";
import { challengeRoutes } from "./challenges.ts";
import { chatRoutes } from "./chat.ts";
import { checkInRoutes } from "./checkIns.ts";
import { eventRoutes } from "./events.ts";
import { feedRoutes } from "./feed.ts";
import { fellowRoutes } from "./fellows.ts";
import { gymRoutes } from "./gym.ts";
import { mediaRoutes } from "./media.ts";
import { moderationRoutes } from "./moderation.ts";
import { notificationRoutes } from "./notifications.ts";
import { pointsRoutes } from "./points.ts";
import { rankingRoutes } from "./ranking.ts";
import { sessionRoutes } from "./sessions.ts";

/** Every route of the API. The server serves exactly these, and the app calls only these. */
export const routes = {
  ...accountRoutes,
  ...authRoutes,
  ...challengeRoutes,
  ...chatRoutes,
  ...checkInRoutes,
  ...eventRoutes,
  ...feedRoutes,
  ...fellowRoutes,
  ...gymRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...pointsRoutes,
  ...rankingRoutes,
  ...sessionRoutes,
};
