import { accountRoutes } from "./accounts.ts";
import { authRoutes } from "./auth.ts";
import { checkInRoutes } from "./checkIns.ts";
import { feedRoutes } from "./feed.ts";
import { fellowRoutes } from "./fellows.ts";
import { gymRoutes } from "./gym.ts";
import { mediaRoutes } from "./media.ts";
import { moderationRoutes } from "./moderation.ts";

/** Every route of the API. The server serves exactly these, and the app calls only these. */
export const routes = {
  ...accountRoutes,
  ...authRoutes,
  ...checkInRoutes,
  ...feedRoutes,
  ...fellowRoutes,
  ...gymRoutes,
  ...mediaRoutes,
  ...moderationRoutes,
};
