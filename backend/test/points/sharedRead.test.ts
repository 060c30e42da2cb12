import { expect, it } from "vitest";
import { sharedRead } from "../../src/db/sharedRead.ts";
import { openGym } from "../support/gym.ts";

it("shares a read among those who asked before it began, and never with a later caller", async () => {
  const { db } = (await openGym()).ctx;
  const begun = Promise.withResolvers();
  const slowReply = Promise.withResolvers();
  let queries = 0;
  const readName = sharedRead(async (reader) => {
    queries += 1;
    const { name } = await reader
      .selectFrom("gym")
      .select("name")
      .executeTakeFirst();
    begun.resolve();
    await slowReply.promise;
    return name;
  });

  const early = [readName(db.read), readName(db.read)];
  await begun.promise;
  await db.write((tx) =>
    tx.updateTable("gym").set({ name: "Renamed" }).execute(),
  );
  const late = readName(db.read);
  slowReply.resolve();
  expect(await Promise.all([...early, late])).toEqual([
    "Iron Works",
    "Iron Works",
    "Renamed",
  ]);
  expect(queries).toBe(2);
});
