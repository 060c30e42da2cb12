import { expect, it } from "vitest";
import { openGym } from "../support/gym.ts";
import { allPages } from "./support.ts";

const READING = {
  date: "2027-03-10",
  bodyWeightKg: 68.35,
  notes: "Knee is better",
};

async function openWithConsent(assessmentConsent) {
  const gym = await openGym({ now: "2027-03-13T01:00:00Z" });
  const ana = await gym.addMember("Ana", { assessmentConsent });
  const url = `/staff/members/${ana.id}/assessments`;
  return { gym, ana, url, ivo: await gym.addInstructor() };
}

it("Acceptance check 10: without consent no instructor or admin reads or adds an assessment", async () => {
  const { gym, ana, ivo, url } = await openWithConsent(false);
  for (const staff of [ivo, gym.admin]) {
    for (const reply of [await staff.get(url), await staff.post(url, READING)])
      expect([reply.status, reply.body.code]).toEqual([403, "no_consent"]);
  }
  expect((await ana.call("listMyAssessments")).assessments).toEqual([]);
});

it("hides assessments from staff when consent is revoked, but not from the member", async () => {
  const { gym, ana, ivo, url } = await openWithConsent(true);
  await ivo.post(url, READING);
  const expected = [{ ...READING, authorName: "Ivo Silva" }];
  expect((await ivo.get(url)).body.assessments).toMatchObject(expected);

  await ana.patch("/me", { assessmentConsent: false });
  expect((await gym.admin.get(url)).status).toBe(403);
  expect((await ana.call("listMyAssessments")).assessments).toMatchObject(
    expected,
  );

  await ana.patch("/me", { assessmentConsent: true });
  expect((await ivo.get(url)).body.assessments).toMatchObject(expected);
});

it("keeps them from other members", async () => {
  const { gym, ivo, url } = await openWithConsent(true);
  await ivo.post(url, READING);
  const bia = await gym.addMember("Bia");
  expect((await bia.get(url)).status).toBe(403);
  expect((await bia.call("listMyAssessments")).assessments).toEqual([]);
});

it.each([
  [{ date: "2027-03-13" }, "in the future"],
  [{ date: "2027-02-30" }, "Use a date"],
  [{ bodyWeightKg: 684 }, "20 to 400 kg"],
  [{ bodyWeightKg: 68.351 }, "two decimals"],
])("refuses %o, judging dates by the gym's clock", async (change, message) => {
  const { ivo, url } = await openWithConsent(true);
  expect(
    (await ivo.post(url, { ...READING, ...change })).body.message,
  ).toContain(message);
});

it("pages from the newest date", async () => {
  const { ana, ivo, url } = await openWithConsent(true);
  await ivo.post(url, { ...READING, date: "2027-03-12" });
  await Promise.all(Array.from({ length: 55 }, () => ivo.post(url, READING)));
  const all = await allPages(ana, "listMyAssessments");
  expect(all[0].date).toBe("2027-03-12");
  expect(all).toHaveLength(56);
  expect(new Set(all.map((assessment) => assessment.id)).size).toBe(56);
});

it("outlives its author and is erased with its member", async () => {
  const { gym, ana, ivo, url } = await openWithConsent(true);
  await ivo.post(url, READING);
  await ivo.delete("/me", { confirmation: "DELETE" });
  expect((await gym.admin.get(url)).body.assessments).toMatchObject([
    { authorName: null },
  ]);

  await ana.delete("/me", { confirmation: "DELETE" });
  expect(
    await gym.ctx.db.read.selectFrom("assessment").selectAll().execute(),
  ).toEqual([]);
});
