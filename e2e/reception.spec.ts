import { expect, test } from "./support/fixtures.ts";

test("the reception page follows rotation, says when it is stale, and closes when its key is revoked", async ({
  server,
  gym,
  page,
}) => {
  const key = await gym.admin.call("createKey", {
    body: { kind: "display", name: "Desk" },
  });
  await page.goto(`${server.origin}/reception#${key.secret}`);
  await expect(page.getByText(await gym.checkInCode())).toBeVisible();

  const { code } = await gym.admin.call("rotateCheckInCode");
  await expect(page.getByText(code)).toBeVisible();

  await server.kill();
  await expect(page.getByRole("status")).toContainText("may be out of date");
  await server.restart();
  await expect(page.getByRole("status")).toContainText("tap Check in");

  await gym.admin.call("revokeKey", { params: { id: key.id } });
  await expect(page.getByRole("status")).toContainText("revoked");
  await expect(page.getByText(code)).toBeHidden();
});
