import {
  levelOf,
  notificationCategory,
  type NotificationCategory,
  type RouteRequest,
  type routes,
  type User,
} from "@gym-check/common";
import { toFlag } from "../db/columns.ts";
import { updateAccount, type AccountRow } from "../repository/accounts.ts";
import type { Actor } from "../security/tokens.ts";
import { requireAccount, toAccount } from "./accounts.ts";
import type { Context } from "./context.ts";
import { Refusal } from "./refusal.ts";

type ProfileChanges = RouteRequest<typeof routes.updateMe>["body"];

export function readNotifPrefs(stored: string): User["notifPrefs"] {
  const choices = JSON.parse(stored) as Partial<User["notifPrefs"]>;
  return Object.fromEntries(
    notificationCategory.options.map((category) => [
      category,
      choices[category] ?? true,
    ]),
  ) as Record<NotificationCategory, boolean>;
}

export function toUser(row: AccountRow, needsActivation = false): User {
  return {
    ...toAccount(row),
    needsActivation,
    birthDate: row.birthDate,
    nickname: row.nickname,
    displayMode: row.displayMode,
    allowTags: row.allowTags === 1,
    assessmentConsent: row.assessmentConsent === 1,
    notifPrefs: readNotifPrefs(row.notifPrefs),
    points: row.points,
    level: levelOf(row.points),
  };
}

export async function readProfile(ctx: Context, actor: Actor): Promise<User> {
  return toUser(await requireAccount(ctx.db.read, actor.id), actor.invited);
}

export function updateProfile(
  ctx: Context,
  accountId: string,
  changes: ProfileChanges,
): Promise<User> {
  return ctx.db.write(async (tx) => {
    const current = toUser(await requireAccount(tx, accountId));
    const { displayMode, nickname, allowTags, assessmentConsent } = {
      ...current,
      ...changes,
    };
    if (displayMode === "nickname" && nickname === null) {
      throw new Refusal(
        400,
        "nickname_required",
        "Choose a nickname to appear by nickname",
      );
    }
    tx.publish({ type: "profileChanged", accountId });
    return toUser(
      await updateAccount(tx, accountId, {
        displayMode,
        nickname,
        allowTags: toFlag(allowTags),
        assessmentConsent: toFlag(assessmentConsent),
        notifPrefs: JSON.stringify({
          ...current.notifPrefs,
          ...changes.notifPrefs,
        }),
      }),
    );
  });
}
