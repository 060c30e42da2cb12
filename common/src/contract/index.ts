import { accountRoutes } from "./accounts.ts";
import { authRoutes } from "./auth.ts";
import { checkInRoutes } from "./checkIns.ts";
import { gymRoutes } from "./gym.ts";

/** Every route of the API. The server serves exactly these, and the app calls only these. */
export const routes = {
  ...accountRoutes,
  ...authRoutes,
  ...checkInRoutes,
  ...gymRoutes,
};
