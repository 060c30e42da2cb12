import { expect, test } from "./support/fixtures.ts";
import { button, fillIn } from "./support/steps.ts";

async function signInHere(page, { email, password }) {
  await fillIn(page, { "E-mail": email, Password: password });
  await button(page, "Sign in").click();
}

test("a link opened while signed out is followed after sign-in, and not for the next person", async ({
  gym,
  openApp,
}) => {
  const ana = await gym.addMember("Ana");
  const path = `staff/members/${ana.id}`;
  const desk = await openApp(undefined, { path });

  await signInHere(desk, await gym.addInstructor());
  await expect(button(desk, "New sheet")).toBeVisible();
  await expect(desk).toHaveURL(path);

  await button(desk, "Back").click();
  await expect(button(desk, "All tools")).toBeVisible();
  await expect(button(desk, "Back")).toBeHidden();
  await button(desk, "Profile and settings").click();
  await button(desk, "Sign out").click();
  await button(desk, "Sign out now").click();
  await signInHere(desk, gym.admin);
  await expect(button(desk, "Add member")).toBeVisible();
});

test("a link opened with a token that has ended is followed after sign-in, and only then", async ({
  gym,
  openApp,
}) => {
  const path = `staff/members/${(await gym.addMember("Ana")).id}`;
  const ivo = await gym.addInstructor();
  const desk = await openApp(ivo);
  async function endTokens() {
    for (const status of ["deactivated", "active"])
      await gym.admin.call("updateMember", { params: ivo, body: { status } });
  }
  await desk.goto("about:blank");
  await endTokens();

  await desk.goto(path);
  await expect(desk.getByText("You were signed out")).toBeVisible();
  await signInHere(desk, ivo);
  await expect(button(desk, "New sheet")).toBeVisible();
  await expect(desk).toHaveURL(path);

  await endTokens();
  await signInHere(desk, gym.admin);
  await expect(button(desk, "Add member")).toBeVisible();
});

test("a member who signs in from a staff link lands on Home", async ({
  gym,
  openApp,
}) => {
  const phone = await openApp(undefined, { path: "staff/keys" });
  await signInHere(phone, await gym.addMember("Ana"));
  await expect(button(phone, "Check in · +10")).toBeVisible();
});
