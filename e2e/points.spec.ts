import { AxeBuilder } from "@axe-core/playwright";
import {
  FRIDAY_EVENING,
  oneDayFromTheWeek,
  openChallenge,
} from "../frontend/test/points/history.ts";
import { expect, test } from "./support/fixtures.ts";
import { button } from "./support/steps.ts";

test.use({ serverOptions: { now: FRIDAY_EVENING } });

const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
const place = (page, name) => page.getByRole("group", { name, exact: true });

async function photograph(page, name) {
  await page.waitForTimeout(1300);
  await page.screenshot({ path: `test-results/screens/points-${name}.png` });
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa"])
    .analyze();
  expect(violations.map(({ id }) => id)).toEqual([]);
}

async function finishTodaysSheet(page) {
  await page.getByRole("button", { name: /Today's sheet/ }).click();
  await page.getByRole("checkbox", { name: "Set 1 done" }).click();
  await button(page, "Finish Workout").click();
}

test("a third workout earns the week and a level, which the statement and the ranking then show", async ({
  gym,
  openApp,
}) => {
  const { ana } = await oneDayFromTheWeek(gym);
  const rival = await gym.addMember("Carla");
  await openChallenge(gym, { bonus: 400 });
  await openChallenge(gym, { title: "Early bird", bonus: 30 });
  for (const member of [rival, ana]) await gym.checkIn(member);
  const page = await openApp(ana);
  await expect(button(page, "480 points")).toBeVisible();
  await expect(shown(page, "One more day makes the week.")).toBeVisible();

  await finishTodaysSheet(page);

  await expect(shown(page, "Week complete.")).toBeVisible();
  await expect(shown(page, "Level 2.")).toBeVisible();
  await expect(shown(page, "+70 points")).toBeVisible();
  await expect(shown(page, "New level · 450 to level 3")).toBeVisible();
  await photograph(page, "awards");

  await button(page, "Done").click();
  await button(page, "550 points").click();
  await expect(shown(page, "Completed week")).toBeVisible();
  await expect(shown(page, "8 to 14 March")).toBeVisible();
  await expect(shown(page, "+50")).toBeVisible();

  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Ranking" }).click();
  await expect(place(page, "1st, You, 550 points, In the lead")).toBeVisible();
  await expect(place(page, "1st, Ana, 550 points")).toBeVisible();
  await expect(place(page, "2nd, Carla, 440 points")).toBeVisible();
});

test("points earned offline wait on Home and in the statement, and their landing is told", async ({
  gym,
  openApp,
}) => {
  const { ana } = await oneDayFromTheWeek(gym);
  const page = await openApp(ana);
  await expect(button(page, "40 points")).toBeVisible();
  await expect(shown(page, "Sheet A")).toBeVisible();
  await page.context().setOffline(true);

  await finishTodaysSheet(page);
  await expect(shown(page, "+70 points waiting")).toBeVisible();
  await photograph(page, "awards-waiting");
  await button(page, "Done").click();
  await photograph(page, "home-waiting");
  await button(page, "40 points · +70 · 1 workout waiting to sync").click();
  await expect(shown(page, "Waiting to sync")).toBeVisible();
  await photograph(page, "statement-waiting");

  await page.context().setOffline(false);

  await expect(shown(page, "Synced: +70 points. Week complete.")).toBeVisible();
  await expect(shown(page, "Friday 12 March")).toBeVisible();
  await photograph(page, "landed");
});

test("a medal is announced once", async ({ server, gym, openApp }) => {
  const { ana } = await oneDayFromTheWeek(gym);
  await server.setNow("2027-04-01T15:00:00Z");
  const page = await openApp(ana);
  await expect(shown(page, "March 2027 medal")).toBeVisible();
  await photograph(page, "new-medal");

  await button(page, "Collect medal").click();
  await expect
    .poll(async () => (await ana.call("listMedals")).medals[0].announced)
    .toBe(true);

  const otherPhone = await openApp(ana);
  await expect(button(otherPhone, "40 points")).toBeVisible();
  await otherPhone.waitForLoadState("networkidle");
  await expect(shown(otherPhone, "March 2027 medal")).toHaveCount(0);
});

test("a medal holder's long name is not broken in two", async ({
  server,
  gym,
  openApp,
}) => {
  const names = ["IronMaiden1987", "Constantinescu", "Bruno"];
  for (const name of names) await gym.checkIn(await gym.addMember(name));
  await server.setNow("2027-04-01T15:00:00Z");

  const page = await openApp(await gym.addMember("Ana"), { path: "ranking" });

  const heightOf = async (name) =>
    (await shown(page, name).boundingBox()).height;
  const oneLine = await heightOf("Bruno");
  for (const name of names) expect(await heightOf(name)).toBe(oneLine);
});

test("Acceptance check 6: another member sees the nickname in the ranking", async ({
  gym,
  openApp,
}) => {
  const tomas = await gym.addMember("Tomás", {
    displayMode: "nickname",
    nickname: "Tank",
  });
  await gym.checkIn(tomas);

  const page = await openApp(await gym.addMember("Ana"), { path: "ranking" });

  await expect(place(page, "1st, Tank, 10 points")).toBeVisible();
  await expect(page.locator("body")).not.toContainText("Tomás");
});
