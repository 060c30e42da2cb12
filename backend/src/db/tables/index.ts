import type { AccountTables } from "./accounts.ts";
import type { PointTables } from "./points.ts";
import type { ChatTables } from "./chat.ts";
import type { CommunityTables } from "./community.ts";
import type { StaffTables } from "./staff.ts";
import type { TrainingTables } from "./training.ts";

/** Columns are snake_case in SQL. Instants are epoch milliseconds; days are `YYYY-MM-DD` at the gym. */
export type Tables = AccountTables &
  PointTables &
  ChatTables &
  CommunityTables &
  StaffTables &
  TrainingTables;
