import { expect, test } from "./support/fixtures.ts";
import { button } from "./support/steps.ts";

/** Runs in the page. Headless Chromium has no notification centre, so that is recorded instead. */
function watchAlerts(permission) {
  const seen = (window.seen = { chimes: 0, notifications: [] });
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return play.call(this).then(() => void (seen.chimes += 1));
  };
  window.Notification = class {
    static permission = permission;
    static async requestPermission() {
      return (this.permission = "granted");
    }
    constructor(title, { body }) {
      if (window.isPhoneBrowser) throw new TypeError("Illegal constructor");
      seen.notifications.push({ title, body });
    }
    close() {}
  };
}

const seen = (page) => page.evaluate(() => window.seen);
const sheet = (page) => page.getByRole("dialog", { name: "Rest timer" });

function setVisibility(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);
}

async function startResting(
  { gym, openApp },
  { permission = "granted", ...options } = {},
) {
  const ana = await gym.addMember("Ana");
  await gym.admin.call("createSheet", {
    params: { id: ana.id },
    body: {
      name: "Legs",
      exercises: [
        { exerciseName: "Back squat", sets: 4, targetReps: 8, restSec: 300 },
      ],
    },
  });
  const page = await openApp(ana, options);
  await page.addInitScript(watchAlerts, permission);
  await page.clock.install();
  await page.reload();
  await page.getByRole("tab", { name: "Workout" }).click();
  await button(page, "Start workout").click();
  await page.getByRole("checkbox", { name: "Set 1 done" }).click();
  await expect(sheet(page)).toContainText("Next: Back squat, set 2 of 4");
  return page;
}

test("the timer survives a reload, chimes once in the page, and promises nothing about a locked screen", async ({
  gym,
  openApp,
}) => {
  const page = await startResting({ gym, openApp });
  await expect(sheet(page)).toContainText(
    "Keep this page open to hear the alert.",
  );
  await expect(sheet(page)).not.toContainText("lock");
  await button(page, "+15 s").click();
  await page.clock.fastForward("02:15");

  await page.reload();
  await button(page, "Open rest timer").click();
  await expect(sheet(page).getByRole("timer")).toContainText(/2:\d\d/);
  await page.clock.fastForward("03:00");
  await expect(sheet(page)).toContainText("Rest over");
  await expect.poll(() => seen(page)).toEqual({ chimes: 1, notifications: [] });
  await expect(page.locator("body > [aria-live]")).toHaveText(
    /^Rest over\. Next/,
  );

  await page.clock.fastForward("01:00");
  await button(page, "Close").click();
  await expect(button(page, "Open rest timer")).toBeHidden();
  expect(await seen(page)).toEqual({ chimes: 1, notifications: [] });
});

test("in a hidden tab it chimes and notifies, once that is allowed, and stays quiet on return", async ({
  gym,
  openApp,
}) => {
  const page = await startResting({ gym, openApp }, { permission: "default" });
  await button(page, "Allow").click();
  await expect(button(page, "Allow")).toBeHidden();

  await setVisibility(page, "hidden");
  await page.clock.fastForward("05:02");
  const once = {
    chimes: 1,
    notifications: [
      { title: "Rest over", body: "Next: Back squat, set 2 of 4" },
    ],
  };
  await expect.poll(() => seen(page)).toEqual(once);
  await setVisibility(page, "visible");
  await expect(button(page, "Close")).toBeVisible();
  expect(await seen(page)).toEqual(once);
});

/** Runs in the worker. A script's event may neither extend its life nor raise a window, so those are recorded. */
async function tapNotification() {
  const raised = [];
  WindowClient.prototype.focus = async () => void raised.push("focus");
  self.clients.openWindow = async (url) =>
    void raised.push(new URL(url).pathname);
  const [notification] = await self.registration.getNotifications();
  const event = new NotificationEvent("notificationclick", { notification });
  const handled = new Promise((resolve) => (event.waitUntil = resolve));
  self.dispatchEvent(event);
  await handled;
  return raised;
}

for (const [tab, raised] of [
  ["open", "focus"],
  ["closed", "/app/workout"],
]) {
  test(`a tap on the service worker's notification leads to the workout, with the tab ${tab}`, async ({
    gym,
    openApp,
  }) => {
    const page = await startResting(
      { gym, openApp },
      { permissions: ["notifications"] },
    );
    await page.evaluate(async () => {
      window.isPhoneBrowser = true;
      await navigator.serviceWorker.ready;
    });
    const [worker] = page.context().serviceWorkers();
    const shown = () =>
      worker.evaluate(async () =>
        (await self.registration.getNotifications()).map(({ title }) => title),
      );
    await page.keyboard.press("Escape");
    await page.getByRole("tab", { name: "Home" }).click();
    await setVisibility(page, "hidden");
    await page.clock.fastForward("05:02");
    await expect.poll(shown).toEqual(["Rest over"]);
    if (tab === "closed") await page.goto("about:blank");

    expect(await worker.evaluate(tapNotification)).toEqual([raised]);

    await expect.poll(shown).toEqual([]);
    if (tab === "open") await expect(page).toHaveURL("workout");
  });
}

test("on a small screen the bar covers none of the next set's controls", async ({
  gym,
  openApp,
}) => {
  const viewport = { width: 320, height: 568 };
  const page = await startResting({ gym, openApp }, { viewport });
  await expect(button(page, "Skip")).toBeInViewport({ ratio: 1 });
  await page.keyboard.press("Escape");
  await expect(sheet(page)).toBeHidden();

  const bar = await button(page, "Open rest timer").boundingBox();
  for (const name of ["weight in kg", "repetitions", "done"]) {
    const control = page.getByLabel(`Set 2 ${name}`);
    await expect(control).toBeInViewport({ ratio: 1 });
    const { y, height } = await control.boundingBox();
    expect(y + height).toBeLessThanOrEqual(bar.y);
  }
});

test("the buttons stay under the thumb when a rest with a notice reaches zero", async ({
  gym,
  openApp,
}) => {
  const page = await startResting({ gym, openApp }, { permission: "default" });
  await expect(button(page, "Allow")).toBeVisible();
  // Waits for the sheet to stop sliding.
  await button(page, "+15 s").hover();
  const before = await button(page, "+15 s").boundingBox();
  await page.clock.fastForward(301_000);
  await expect(button(page, "Close")).toBeVisible();
  const after = await button(page, "+15 s").boundingBox();
  expect(Math.abs(after.y - before.y)).toBeLessThan(2);
});

test("a double tap on Skip does not finish the workout beneath it", async ({
  gym,
  openApp,
}) => {
  const page = await startResting({ gym, openApp });
  const finish = button(page, "Finish Workout");
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, "Skip").dispatchEvent("click");
  await page.clock.runFor(400);
  await expect(finish).toBeDisabled();

  await page.clock.resume();
  await expect(finish).toBeEnabled();
});
