import {
  DAY_MS,
  fullName,
  MAX_INVITE_LEAD_DAYS,
  toInstant,
  type Invite,
  type InviteState,
  type NewInvite,
} from "@gym-check/common";
import type { Queries } from "../db/database.ts";
import {
  findInvites,
  findRecipients,
  insertInvite,
  saveAnswer,
  type InviteRow,
} from "../repository/invites.ts";
import type { Viewer } from "../repository/visibility.ts";
import { spendAllowance } from "../security/throttle.ts";
import { COMMUNITY_LIMITS } from "./communityLimits.ts";
import type { Context } from "./context.ts";
import { idOfDraft } from "./drafts.ts";
import { nameFor, requireTaggable } from "./fellows.ts";
import { notify } from "./notify.ts";
import {
  decodeCursor,
  instantAndId,
  PAGE_QUERY_LIMIT,
  toPage,
} from "./paging.ts";
import { notFound, Refusal } from "./refusal.ts";

export async function listInvites(
  ctx: Context,
  viewer: Viewer,
  cursor: string | undefined,
): Promise<{ invites: Invite[]; next: string | null }> {
  const rows = await findInvites(ctx.db.read, viewer, Date.now(), {
    after: decodeCursor(cursor, instantAndId),
    limit: PAGE_QUERY_LIMIT,
  });
  const { items, next } = toPage(rows, (row) => [row.at, row.id]);
  return { invites: await toInvites(ctx.db.read, viewer, items), next };
}

export function sendInvite(
  ctx: Context,
  sender: Viewer,
  request: NewInvite,
): Promise<Invite> {
  return ctx.db.write(async (tx) => {
    const nowMs = Date.now();
    const id = idOfDraft("invite", sender.id, request);
    const [earlier] = await findInvites(tx, sender, nowMs, { id });
    if (earlier) return readInvite(tx, sender, id, nowMs);
    const at = Date.parse(request.at);
    if (at <= nowMs || at > nowMs + MAX_INVITE_LEAD_DAYS * DAY_MS) {
      throw new Refusal(
        400,
        "invalid_invite_time",
        `Choose a time in the future, at most ${MAX_INVITE_LEAD_DAYS} days ahead`,
      );
    }
    await spendAllowance(tx, COMMUNITY_LIMITS.invitations, sender.id);
    const toIds = await requireTaggable(tx, sender, request.toIds);
    await insertInvite(tx, { id, fromId: sender.id, at }, toIds);
    await notify(tx, {
      to: toIds,
      category: "community",
      actorId: sender.id,
      title: "invited you to a workout",
      subject: { type: "invite", id },
    });
    return readInvite(tx, sender, id, nowMs);
  });
}

/** An answer is final, so that one ended by a block cannot be taken up after unblocking. */
export function answerInvite(
  ctx: Context,
  viewer: Viewer,
  inviteId: string,
  state: InviteState,
): Promise<Invite> {
  return ctx.db.write(async (tx) => {
    const invite = await readInvite(tx, viewer, inviteId, Date.now());
    if (invite.mine) {
      throw new Refusal(400, "own_invite", "You sent this invitation");
    }
    if (invite.state !== "pending" && invite.state !== state) {
      throw new Refusal(
        409,
        "already_answered",
        `This invitation was already ${invite.state}`,
      );
    }
    await saveAnswer(tx, { inviteId, accountId: viewer.id }, state);
    return { ...invite, state };
  });
}

async function readInvite(
  db: Queries,
  viewer: Viewer,
  id: string,
  nowMs: number,
): Promise<Invite> {
  const rows = await findInvites(db, viewer, nowMs, { id });
  const [invite] = await toInvites(db, viewer, rows);
  if (!invite) throw notFound("Invitation");
  return invite;
}

async function toInvites(
  db: Queries,
  viewer: Viewer,
  rows: InviteRow[],
): Promise<Invite[]> {
  const sentIds = rows
    .filter((row) => row.fromId === viewer.id)
    .map((row) => row.id);
  const recipients = Map.groupBy(
    sentIds.length > 0 ? await findRecipients(db, sentIds) : [],
    (recipient) => recipient.inviteId,
  );
  return rows.map((row) => ({
    id: row.id,
    at: toInstant(row.at),
    fromName: nameFor(viewer, row),
    mine: row.fromId === viewer.id,
    state: row.state,
    recipients: (recipients.get(row.id) ?? []).map((recipient) => ({
      name: fullName(recipient),
      state: recipient.state,
    })),
  }));
}
