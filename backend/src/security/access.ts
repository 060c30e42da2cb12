import type { Access, KeyKind, Role } from "@gym-check/common";
import { findAccessKey } from "../repository/accessKeys.ts";
import { readGym, type GymRow } from "../repository/gym.ts";
import type { Context } from "../service/context.ts";
import { Refusal } from "../service/refusal.ts";
import { hashSecret } from "./secrets.ts";
import { authenticate, type Caller } from "./tokens.ts";

type KeyAccess = "displayKey" | "integrationKey";

/** What a handler knows about a caller who has passed a route's access rule. */
export type Admitted<A extends Access> = A extends "public"
  ? unknown
  : A extends KeyAccess
    ? { gym: GymRow }
    : Caller;

const KEY_KINDS: Record<KeyAccess, KeyKind> = {
  displayKey: "display",
  integrationKey: "integration",
};

const ROLES: Partial<Record<Access, { roles: Role[]; message: string }>> = {
  member: {
    roles: ["member"],
    message: "Only members can do this. Staff who train use a member account",
  },
  staff: {
    roles: ["instructor", "admin"],
    message: "Only the gym's staff can do this",
  },
  admin: { roles: ["admin"], message: "Only an admin can do this" },
};

export function signInRequired(): Refusal {
  return new Refusal(401, "unauthorized", "Sign in to continue");
}

export async function admit(
  ctx: Context,
  access: Exclude<Access, "public">,
  authorization: string | undefined,
): Promise<Admitted<typeof access>> {
  const secret = /^Bearer +(\S+)$/i.exec(authorization ?? "")?.[1];
  if (access === "displayKey" || access === "integrationKey") {
    const key = secret
      ? await findAccessKey(ctx.db.read, hashSecret(secret))
      : undefined;
    if (key?.kind !== KEY_KINDS[access]) {
      throw new Refusal(
        401,
        "unauthorized",
        "This key is not valid here, or was revoked",
      );
    }
    return { gym: await readGym(ctx.db.read) };
  }
  const caller = secret ? await authenticate(ctx, secret) : undefined;
  if (!caller) throw signInRequired();
  if (caller.actor.invited && access !== "invited") {
    throw new Refusal(
      403,
      "activation_required",
      "Finish your first sign-in to continue",
    );
  }
  const rule = ROLES[access];
  if (rule && !rule.roles.includes(caller.actor.role)) {
    throw new Refusal(403, "forbidden", rule.message);
  }
  return caller;
}
