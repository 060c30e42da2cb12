import type { Migration } from "../columns.ts";
import { accounts } from "./001_accounts.ts";
import { points } from "./002_points.ts";
import { training } from "./003_training.ts";
import { staff } from "./004_staff.ts";
import { community } from "./005_community.ts";
import { chat } from "./006_chat.ts";
import { checkInsByDay } from "./007_checkInsByDay.ts";
import { plainSheetId } from "./008_plainSheetId.ts";
import { reads } from "./009_reads.ts";

/** Forward only, in this order. A released migration never changes. */
export const migrations: Record<string, Migration> = {
  "001_accounts": accounts,
  "002_points": points,
  "003_training": training,
  "004_staff": staff,
  "005_community": community,
  "006_chat": chat,
  "007_checkInsByDay": checkInsByDay,
  "008_plainSheetId": plainSheetId,
  "009_reads": reads,
};
