import { randomUUID } from "node:crypto";
import { toInstant, type AccessKey, type KeyKind } from "@gym-check/common";
import {
  deleteAccessKey,
  insertAccessKey,
  listAccessKeys,
  type AccessKeyRow,
} from "../repository/accessKeys.ts";
import { hashSecret, newSecret } from "../security/secrets.ts";
import type { Context } from "./context.ts";
import { notFound } from "./refusal.ts";

function toAccessKey({ id, kind, name, createdAt }: AccessKeyRow): AccessKey {
  return { id, kind, name, createdAt: toInstant(createdAt) };
}

export async function listKeys(ctx: Context): Promise<AccessKey[]> {
  return (await listAccessKeys(ctx.db.read)).map(toAccessKey);
}

export async function createKey(
  ctx: Context,
  kind: KeyKind,
  name: string,
): Promise<AccessKey & { secret: string }> {
  const secret = newSecret();
  const key = {
    id: randomUUID(),
    kind,
    name,
    hash: hashSecret(secret),
    createdAt: Date.now(),
  };
  await ctx.db.write((tx) => insertAccessKey(tx, key));
  return { ...toAccessKey(key), secret };
}

export async function revokeKey(ctx: Context, id: string): Promise<void> {
  if (!(await ctx.db.write((tx) => deleteAccessKey(tx, id))))
    throw notFound("Key");
}
