import { readFile } from "node:fs/promises";
import { inventedMembers, LEGS } from "../backend/test/staff/support.ts";
import { expect, test } from "./support/fixtures.ts";
import { button, fillIn, signInForTheFirstTime } from "./support/steps.ts";

const DESK = { viewport: { width: 1280, height: 800 } };
const PRIVATE = "Weight and assessments are private";

test("Acceptance check 10: with consent off, Member detail hides assessments and disables adding one", async ({
  gym,
  openApp,
}) => {
  const ana = await gym.addMember("Ana", { assessmentConsent: true });
  await gym.admin.call("createAssessment", {
    params: ana,
    body: { date: "2026-01-05", bodyWeightKg: 71.5 },
  });
  await ana.patch("/me", { assessmentConsent: false });

  const ivo = await openApp(await gym.addInstructor());
  await button(ivo, /Ana Silva/).click();

  await expect(ivo.getByText(PRIVATE)).toBeVisible();
  await expect(button(ivo, "Add assessment")).toBeDisabled();
  await expect(ivo.getByText("71.5")).toHaveCount(0);
});

test("revoking consent hides an existing assessment from staff, and the member still sees it", async ({
  gym,
  openApp,
}) => {
  const ana = await openApp(
    await gym.addMember("Ana", { assessmentConsent: true }),
  );
  const ivo = await openApp(await gym.addInstructor());
  await button(ivo, /Ana Silva/).click();
  await button(ivo, "Add assessment").click();
  await fillIn(ivo, { "Body weight in kg": "68,4", Notes: "Knee is better" });
  await button(ivo, "Save assessment").click();
  await expect(ivo.getByText("68.4 kg")).toBeVisible();

  await button(ana, "Profile and settings").click();
  const saved = ana.waitForResponse(
    (reply) => reply.request().method() === "PATCH",
  );
  await ana
    .getByRole("switch", { name: "Share weight and assessments" })
    .click();
  await saved;

  await button(ivo, "Back").click();
  await button(ivo, /Ana Silva/).click();
  await expect(ivo.getByText(PRIVATE)).toBeVisible();
  await expect(ivo.getByText("68.4 kg")).toHaveCount(0);
  await expect(button(ivo, "Add assessment")).toBeDisabled();

  await button(ana, /assessments/i).click();
  await expect(ana.getByText("68.4 kg")).toBeVisible();
});

test("800 members are imported, and one signs in with their code and trains on a copied sheet", async ({
  gym,
  openApp,
}) => {
  test.slow();
  const source = await gym.addMember("Zélia");
  await gym.admin.call("createSheet", {
    params: source,
    body: { name: "Legs", exercises: [{ ...LEGS.exercises[0], sets: 1 }] },
  });
  const desk = await openApp(gym.admin, DESK);
  const email = "member737@example.com";

  await test.step("the owner previews and imports a Windows-1252 file", async () => {
    await button(desk, "All tools").click();
    await button(desk, "Import members").click();
    const chooser = desk.waitForEvent("filechooser");
    await button(desk, "Choose a CSV file").click();
    await (
      await chooser
    ).setFiles({
      name: "members.csv",
      mimeType: "application/vnd.ms-excel",
      buffer: Buffer.from(inventedMembers(800).replaceAll(",", ";"), "latin1"),
    });
    await expect(desk.getByText("Conceição, Célia")).toBeVisible();
    await button(desk, "Import 800 members").click();
  });

  const inviteCode = await test.step("and downloads their codes", async () => {
    await button(desk, "Issue invite codes").click();
    const download = desk.waitForEvent("download");
    await button(desk, "Issue codes as CSV").click();
    const csv = await readFile(await (await download).path(), "utf8");
    const rows = csv.trim().split("\r\n");
    expect(rows).toHaveLength(801);
    return /"([^"]+)"$/.exec(rows.find((row) => row.includes(email)))[1];
  });

  await test.step("a sheet is copied to one of them", async () => {
    await desk.goto("");
    await fillIn(desk, { "Search members": "zelia" });
    await button(desk, /Zélia Silva/).click();
    await button(desk, /Legs/).click();
    await button(desk, "Copy to members").click();
    await fillIn(desk, { "Find members": email });
    await desk.getByRole("checkbox", { name: email }).click();
    await button(desk, "Copy to 1 member").click();
    await expect(desk.getByText("Copied to 1 member")).toBeVisible();
  });

  await test.step("who signs in and trains", async () => {
    const phone = await openApp();
    await signInForTheFirstTime(phone, email, inviteCode);
    await button(phone, "Save and continue").click();
    await button(phone, /Legs/).click();
    await fillIn(phone, { "Set 1 weight in kg": "40" });
    await phone.getByRole("checkbox", { name: "Set 1 done" }).click();
    await button(phone, "Finish Workout").click();
    await expect(phone.getByText("+20 points", { exact: true })).toBeVisible();
  });
});

test("a member who is deactivated while signed in is out at once, without touching the phone", async ({
  gym,
  openApp,
}) => {
  const member = await gym.addMember("Ana");
  const ana = await openApp(member);
  await expect(button(ana, "Check in · +10")).toBeVisible();

  const desk = await openApp(gym.admin, DESK);
  await button(desk, /Ana Silva/).click();
  await button(desk, /Manage account/).click();
  await button(desk, "Deactivate").click();
  await button(desk, "Deactivate account").click();

  await expect(button(ana, "Sign in")).toBeVisible();
  await fillIn(ana, { "E-mail": member.email, Password: member.password });
  await button(ana, "Sign in").click();
  await expect(ana.getByText("This account is deactivated")).toBeVisible();
});
