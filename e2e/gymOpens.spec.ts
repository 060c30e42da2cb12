import { AxeBuilder } from "@axe-core/playwright";
import { test } from "./support/camera.ts";
import { expect } from "./support/fixtures.ts";
import {
  button,
  fillIn,
  PASSWORD,
  signInForTheFirstTime,
} from "./support/steps.ts";

async function enrol(desk, firstName, email, role?) {
  await desk.goto("");
  await button(desk, "Add member").click();
  await fillIn(desk, {
    "First name": firstName,
    "Last name": "Silva",
    "E-mail": email,
  });
  if (role) await desk.getByRole("radio", { name: role }).click();
  await button(desk, "Create account").click();
  return desk.getByTestId("invite-code").textContent();
}

test("a gym opens: set up, enrol, write a sheet, scan, train, and 30 points outlive a crash", async ({
  server,
  openApp,
  aimCameraAt,
}) => {
  test.slow();
  const desk = await openApp(undefined, {
    path: /Set up your gym: (\S+)/.exec(server.output())[1],
  });

  await test.step("the owner sets the gym up", async () => {
    await fillIn(desk, {
      "Gym name": "Iron Works",
      "First name": "Olga",
      "Last name": "Owner",
      "Birth date": "1980-05-17",
      "E-mail": "olga@example.com",
      Password: PASSWORD,
    });
    // The tour cannot reach this form, since its gym already exists.
    const audit = new AxeBuilder({ page: desk }).withTags([
      "wcag2a",
      "wcag2aa",
    ]);
    expect((await audit.analyze()).violations).toEqual([]);
    await desk.screenshot({
      path: "test-results/screens/account-set-up-light.png",
    });
    await button(desk, "Create gym").click();
    await expect(button(desk, "Add member")).toBeVisible();
  });

  const anaCode = await enrol(desk, "Ana", "ana@example.com");
  const ivoCode = await enrol(desk, "Ivo", "ivo@example.com", "Instructor");

  await test.step("reception shows the code", async () => {
    await desk.goto("staff/keys");
    await fillIn(desk, { "Key name": "Front desk" });
    await button(desk, "Create key").click();
    const link = await desk.getByText(/\/reception#/).textContent();
    await aimCameraAt(await openApp(undefined, { path: link }));
  });

  await test.step("an instructor writes a sheet", async () => {
    const ivo = await openApp();
    await signInForTheFirstTime(ivo, "ivo@example.com", ivoCode);
    await button(ivo, /Ana Silva/).click();
    await button(ivo, "New sheet").click();
    await fillIn(ivo, {
      "Sheet name": "Legs",
      "Exercise 1 name": "Back squat",
      "Exercise 1 sets": "1",
      "Exercise 1 repetitions": "8",
    });
    await button(ivo, "Save sheet").click();
    await expect(button(ivo, "Save sheet")).toBeHidden();
  });

  const ana = await openApp(undefined, { permissions: ["camera"] });

  await test.step("the member signs in and scans, with one tap from Home", async () => {
    await signInForTheFirstTime(ana, "ana@example.com", anaCode);
    await button(ana, "Save and continue").click();
    await button(ana, "Check in · +10").click();
    await expect(ana.getByText("+10 points")).toBeVisible();
    await button(ana, "Done").click();
  });

  await test.step("the member trains", async () => {
    await button(ana, /Legs/).click();
    await fillIn(ana, {
      "Set 1 weight in kg": "62,5",
      "Set 1 repetitions": "8",
    });
    await ana.getByRole("checkbox", { name: "Set 1 done" }).click();
    await button(ana, "Finish Workout").click();
    await expect(ana.getByText("+20 points", { exact: true })).toBeVisible();
    await button(ana, "Done").click();
    await ana.getByRole("tab", { name: "Home" }).click();
    await expect(button(ana, "30 points")).toBeVisible();
  });

  await test.step("after the server is killed and started, a new phone finds it all", async () => {
    await server.restart();
    const newPhone = await openApp({
      email: "ana@example.com",
      password: PASSWORD,
    });
    await expect(button(newPhone, "30 points")).toBeVisible();
    await expect(newPhone.getByText("Checked in today")).toBeVisible();
    await expect(button(newPhone, /Legs/)).toBeVisible();
  });
});
