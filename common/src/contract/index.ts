import { accountRoutes } from "./accounts.ts";
import { assessmentRoutes } from "./assessments.ts";
import { authRoutes } from "./auth.ts";
import { challengeRoutes } from "./challenges.ts";
import { chatRoutes } from "./chat.ts";
import { checkInRoutes } from "./checkIns.ts";
import { enrolmentRoutes } from "./enrolment.ts";
import { eventRoutes } from "./events.ts";
import { feedRoutes } from "./feed.ts";
import { fellowRoutes } from "./fellows.ts";
import { gymRoutes } from "./gym.ts";
import { mediaRoutes } from "./media.ts";
import { memberRoutes } from "./members.ts";
import { moderationRoutes } from "./moderation.ts";
import { notificationRoutes } from "./notifications.ts";
import { pointsRoutes } from "./points.ts";
import { rankingRoutes } from "./ranking.ts";
import { sessionRoutes } from "./sessions.ts";
import { staffSheetRoutes } from "./staffSheets.ts";

/** Every route of the API. The server serves exactly these, and the app calls only these. */
export const routes = {
  ...accountRoutes,
  ...assessmentRoutes,
  ...authRoutes,
  ...challengeRoutes,
  ...chatRoutes,
  ...checkInRoutes,
  ...enrolmentRoutes,
  ...eventRoutes,
  ...feedRoutes,
  ...fellowRoutes,
  ...gymRoutes,
  ...mediaRoutes,
  ...memberRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...pointsRoutes,
  ...rankingRoutes,
  ...sessionRoutes,
  ...staffSheetRoutes,
};
