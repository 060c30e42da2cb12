import { expect, test } from "./support/fixtures.ts";

const POST = "First 100 kg squat today";

test("Acceptance check 12: after deleting the account, sign-in fails and the posts are gone", async ({
  gym,
  openApp,
}) => {
  const ana = await gym.addMember("Ana");
  await ana.call("createPost", { body: { text: POST } });
  const neighbour = await openApp(await gym.addMember("Bia"), {
    path: "community",
  });
  await expect(neighbour.getByText(POST)).toBeVisible();
  const page = await openApp(ana);

  await page.getByRole("button", { name: "Profile and settings" }).click();
  await page.getByRole("button", { name: "Delete account" }).click();
  const confirm = page.getByRole("button", { name: "Delete my account" });
  await expect(confirm).toBeDisabled();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await confirm.click();

  await expect(page.getByText("Your account was deleted.")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(ana.id);

  await page.getByLabel("E-mail").fill(ana.email);
  await page.getByLabel("Password", { exact: true }).fill(ana.password);
  const [reply] = await Promise.all([
    page.waitForResponse("**/auth/sign-in"),
    page.getByRole("button", { name: "Sign in", exact: true }).click(),
  ]);
  expect(reply.status()).toBe(401);
  await expect(page.getByText((await reply.json()).message)).toBeVisible();

  const caio = await gym.addMember("Caio");
  await caio.call("createPost", { body: { text: "Still here" } });
  await neighbour.reload();
  await expect(neighbour.getByText("Still here")).toBeVisible();
  await expect(neighbour.getByText(POST)).toBeHidden();
});

test("a screen's address survives a reload, leads back to Home, and is closed to other roles", async ({
  gym,
  openApp,
}) => {
  const page = await openApp(await gym.addMember(), {
    path: "settings/password",
  });
  await expect(
    page.getByRole("heading", { name: "Change password" }),
  ).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await expect(
    page.getByRole("button", { name: "Check in · +10" }),
  ).toBeVisible();

  await page.goto("staff/keys");
  await expect(
    page.getByRole("button", { name: "Check in · +10" }),
  ).toBeVisible();
  await expect(page).not.toHaveURL(/staff/);
});
