import { expect, test } from "./support/fixtures.ts";
import { openWorkoutTab, startWorkout } from "./support/workout.ts";

test("Acceptance check 5: offline, three sets, a reload and a finish earn 20 points once on reconnecting", async ({
  gym,
  openApp,
  server,
}) => {
  const { ana, page } = await openWorkoutTab({ gym, openApp }, 4);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  // The browser's offline switch does not reach a service worker, so the server goes away too.
  await server.kill();
  const missingFiles = [];
  page.on("requestfailed", (request) => {
    const wasAborted = request.failure().errorText.includes("ABORTED");
    if (request.url().includes("/app/") && !wasAborted)
      missingFiles.push(request.url());
  });
  await startWorkout(page);
  await page.getByLabel("Set 1 weight in kg").fill("62,5");
  for (const number of [1, 2, 3]) {
    await page.getByRole("checkbox", { name: `Set ${number} done` }).click();
    await page.getByRole("button", { name: "Skip", exact: true }).click();
  }
  await page.reload();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(3);
  await page.getByRole("button", { name: "Finish Workout" }).click();
  await page.getByRole("button", { name: "Finish anyway" }).click();
  await expect(page.getByText("+20 points waiting")).toBeVisible();

  expect(missingFiles).toEqual([]);

  await server.restart();
  expect((await ana.call("getPoints")).total).toBe(0);

  await page.context().setOffline(false);
  await expect(page.getByText("+20 points", { exact: true })).toBeVisible();
  await page.reload();
  await page.getByRole("button", { name: "Done" }).click();
  await expect(
    page.getByRole("button", { name: "20 points", exact: true }),
  ).toBeVisible();
  expect((await ana.call("listEntries")).entries).toMatchObject([
    { amount: 20 },
  ]);
  const [{ sets }] = (await ana.call("listSessions")).sessions;
  expect(sets.filter((set) => set.done).map((set) => set.weightKg)).toEqual([
    62.5, 62.5, 62.5,
  ]);
});

test("Home opens without a connection, and leads to the sheet", async ({
  gym,
  openApp,
  server,
}) => {
  const { page } = await openWorkoutTab({ gym, openApp }, 4);
  await page.getByRole("tab", { name: "Home" }).click();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await server.kill();

  await page.goto(`${server.origin}/app`);
  await expect(page.getByText("You are offline")).toBeVisible();
  await page.getByRole("tab", { name: "Workout" }).click();
  await startWorkout(page);
});

test("the row being typed in stays in view when a keyboard takes half the screen", async ({
  gym,
  openApp,
}) => {
  const { page } = await openWorkoutTab({ gym, openApp }, 12);
  await startWorkout(page);
  const field = page.getByLabel("Set 7 weight in kg");
  await field.click();
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(field).toBeInViewport({ ratio: 1 });
  await page.keyboard.type("62,3");
  await expect(page.getByText("Weight goes in steps of 0.5 kg")).toBeInViewport(
    { ratio: 1 },
  );
});
