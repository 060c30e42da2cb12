import { serveAccounts } from "./accountRoutes.ts";
import type { Api } from "./api.ts";
import { serveAuth } from "./authRoutes.ts";
import { serveChat } from "./chatRoutes.ts";
import { serveEnrolment } from "./enrolmentRoutes.ts";
import { serveCommunity } from "./communityRoutes.ts";
import { serveEvents } from "./eventRoutes.ts";
import { serveGym } from "./gymRoutes.ts";
import { serveMedia } from "./mediaRoutes.ts";
import { serveMembers } from "./memberRoutes.ts";
import { serveNotifications } from "./notificationRoutes.ts";
import { servePoints } from "./pointsRoutes.ts";
import { serveRanking } from "./rankingRoutes.ts";
import { serveSessions } from "./sessionRoutes.ts";
import { serveSocket } from "./socket/index.ts";
import { serveStaffSheets } from "./staffSheetRoutes.ts";

export const controllers: ((api: Api) => void | Promise<void>)[] = [
  serveAccounts,
  serveAuth,
  serveChat,
  serveEnrolment,
  serveCommunity,
  serveEvents,
  serveGym,
  serveMedia,
  serveMembers,
  serveNotifications,
  servePoints,
  serveRanking,
  serveSessions,
  serveSocket,
  serveStaffSheets,
];
