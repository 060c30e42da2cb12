import { expect, test } from "vitest";
import { bumpRevision, readRevision } from "../../src/repository/revisions.ts";
import { openGym } from "../support/gym.ts";

test("a write that fails takes nothing else in its commit with it, and its events are not heard", async () => {
  const { db } = (await openGym()).ctx;
  const heard = [];
  db.subscribe((event) => heard.push(event.accountId));
  const write = (name, fail) =>
    db.write(async (tx) => {
      await bumpRevision(tx, name);
      tx.publish({ type: "profileChanged", accountId: name });
      if (fail)
        await tx.insertInto("revision").values({ name, value: 0 }).execute();
    });

  const results = await Promise.allSettled([
    write("a"),
    write("b", true),
    write("c"),
  ]);
  expect(results.map(({ status }) => status)).toEqual([
    "fulfilled",
    "rejected",
    "fulfilled",
  ]);
  expect(
    await Promise.all(
      ["a", "b", "c"].map((name) => readRevision(db.read, name)),
    ),
  ).toEqual([1, 0, 1]);
  expect(heard).toEqual(["a", "c"]);
});

test("a read never sees a write that is then undone", async () => {
  const { db } = (await openGym()).ctx;
  let read;
  const write = db.write(async (tx) => {
    await bumpRevision(tx, "undone");
    read = readRevision(db.read, "undone");
    await new Promise((resolve) => setTimeout(resolve, 50));
    throw new Error("Changed its mind");
  });
  await expect(write).rejects.toThrow("Changed its mind");
  expect(await read).toBe(0);
});

test.each([true, false])(
  "a write that asks to be alone keeps its turn (failing: %s)",
  async (fails) => {
    const { db } = (await openGym()).ctx;
    const log = [];
    db.subscribe((event) => log.push(`committed ${event.accountId}`));
    const write = (name, options?) =>
      db.write(async (tx) => {
        log.push(`ran ${name}`);
        await bumpRevision(tx, name);
        tx.publish({ type: "profileChanged", accountId: name });
        if (options && fails) throw new Error("Refused");
      }, options);

    await Promise.allSettled([
      write("a"),
      write("big", { alone: true }),
      write("c"),
    ]);
    expect(log).toEqual([
      "ran a",
      "committed a",
      "ran big",
      ...(fails ? [] : ["committed big"]),
      "ran c",
      "committed c",
    ]);
    expect(await readRevision(db.read, "big")).toBe(fails ? 0 : 1);
  },
);
