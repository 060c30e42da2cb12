import { randomUUID } from "node:crypto";
import { deleteAccountRow, insertAccount } from "../repository/accounts.ts";
import {
  insertErasedIdentity,
  listErasedIdentities,
} from "../repository/erasedIdentities.ts";
import { findGym, readGym } from "../repository/gym.ts";
import { moveLedger } from "../repository/ledgerOwner.ts";
import { replaceClipsWithText } from "../repository/threads.ts";
import { announceAccessChange } from "../security/tokens.ts";
import {
  assertNotLastAdmin,
  identityHash,
  requireAccount,
} from "./accounts.ts";
import type { Context } from "./context.ts";
import { closeDueMonths } from "./monthClose.ts";

/** Every personal row cascades from the account, so deleting that one row erases them all. */
export async function eraseAccount(
  ctx: Context,
  accountId: string,
): Promise<void> {
  await ctx.db.write(async (tx) => {
    const account = await requireAccount(tx, accountId);
    await assertNotLastAdmin(tx, account);
    const anonymous = await insertAccount(tx, {
      id: randomUUID(),
      role: "member",
      status: "deleted",
      displayMode: "hidden",
      allowTags: 0,
      firstName: "",
      lastName: "",
      searchName: "",
      createdAt: Date.now(),
    });
    await closeDueMonths(tx);
    await moveLedger(tx, account, anonymous.id);

    const gym = await readGym(tx);
    for (const kind of ["email", "externalId", "id"] as const) {
      const value = account[kind];
      if (value !== null)
        await insertErasedIdentity(tx, identityHash(gym, kind, value));
    }
    // A staff clip's message stays in the member's thread, whose unread count would stick at a gap.
    await replaceClipsWithText(tx, accountId, "This audio was deleted.");
    await deleteAccountRow(tx, accountId);
    await announceAccessChange(tx, accountId);
    tx.publish({ type: "accountErased", accountId });
  });
  await ctx.db.scrub();
}

/** An id that is merely unknown does not count: a server on the wrong database must not empty phones. */
export async function pickErasedAccounts(
  { db }: Context,
  accountIds: string[],
): Promise<string[]> {
  const gym = await findGym(db.read);
  if (!gym) return [];
  const hashOf = (id: string): string => identityHash(gym, "id", id);
  const erased = await listErasedIdentities(db.read, accountIds.map(hashOf));
  return accountIds.filter((id) => erased.has(hashOf(id)));
}
