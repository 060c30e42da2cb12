import { expect, test } from "./support/fixtures.ts";
import { button } from "./support/steps.ts";
import { openWorkoutTab, startWorkout } from "./support/workout.ts";

const doneSets = (page) => page.getByRole("checkbox", { checked: true });
const doSet = (page, number) =>
  page.getByRole("checkbox", { name: `Set ${number} done` }).click();

async function duplicateTab(page) {
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  return tab;
}

test("a member's workout and queue move between tabs, and no set is lost", async ({
  gym,
  openApp,
}) => {
  const { ana, page: first } = await openWorkoutTab({ gym, openApp }, 4);
  // The sets then exist only in the browser's storage.
  await first.context().route("**/sessions{,/**}", (route) => route.abort());
  await startWorkout(first);

  const second = await duplicateTab(first);
  await expect(second.getByText("Open in another tab")).toBeVisible();
  await doSet(first, 1);

  await button(second, "Use here").click();
  await expect(first.getByText("Open in another tab")).toBeVisible();
  await expect(doneSets(second)).toHaveCount(1);
  await expect(button(second, "Skip rest")).toBeVisible();
  await doSet(second, 2);
  await button(second, "Skip").click();
  await second.reload();
  await button(second, "Finish Workout").click();
  await button(second, "Finish anyway").click();
  await expect(second.getByText("+20 points waiting")).toBeVisible();

  await button(first, "Use here").click();
  await expect(button(first, "Start workout")).toBeVisible();
  await second.close();
  await first.context().unrouteAll();
  await expect.poll(async () => (await ana.call("getPoints")).total).toBe(20);
  const [{ sets }] = (await ana.call("listSessions")).sessions;
  expect(sets.map((set) => set.done)).toEqual([true, true, false, false]);
});

test("a tab that was closed holds nothing", async ({ gym, openApp }) => {
  const { page: first } = await openWorkoutTab({ gym, openApp }, 4);
  const url = first.url();
  await first.close();
  const second = await first.context().newPage();
  await second.goto(url);
  await expect(button(second, "Start workout")).toBeVisible();
});

test("over plain HTTP, where a browser has no locks, the newest tab takes over", async ({
  gym,
  openApp,
}) => {
  const { page: first } = await openWorkoutTab({ gym, openApp }, 4);
  await first.context().addInitScript(() => delete Navigator.prototype.locks);
  await first.reload();
  await startWorkout(first);
  await doSet(first, 1);

  const second = await duplicateTab(first);
  await expect(doneSets(second)).toHaveCount(1);
  await button(first, "Use here").click();
  await expect(second.getByText("Open in another tab")).toBeVisible();
  await expect(doneSets(first)).toHaveCount(1);
});

test("staff work in several tabs at once", async ({ gym, openApp }) => {
  const first = await openApp(gym.admin);
  const second = await duplicateTab(first);
  await expect(button(second, "Add member")).toBeVisible();
  await expect(button(first, "Add member")).toBeVisible();
});
