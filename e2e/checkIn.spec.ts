import { test } from "./support/camera.ts";
import { expect } from "./support/fixtures.ts";

const GYM = { lat: -23.5614, lng: -46.6559 };
const METRES_PER_DEGREE = 111_195;

const metresNorth = (metres) => ({
  latitude: GYM.lat + metres / METRES_PER_DEGREE,
  longitude: GYM.lng,
});

function watchCheckIns(page) {
  const bodies = [];
  page.on("request", (request) => {
    if (request.url().endsWith("/checkins"))
      bodies.push(request.postDataJSON());
  });
  return bodies;
}

async function typeCode(page, code) {
  await page.getByLabel("Check-in code").fill(code);
  await page.getByRole("button", { name: "Check in", exact: true }).click();
}

const totalOf = async (member) => (await member.call("getPoints")).total;

test("Acceptance check 1: typing the code stores a check-in and adds 10 points", async ({
  gym,
  openApp,
}) => {
  const ana = await gym.addMember();
  const page = await openApp(ana, { permissions: ["camera"] });

  await page.getByRole("button", { name: "Check in · +10" }).click();
  await page.getByRole("button", { name: "Type code" }).click();
  await typeCode(page, (await gym.checkInCode()).toLowerCase());

  await expect(page.getByText("+10 points")).toBeVisible();
  await expect(page.getByText(/Checked in at \d\d:\d\d/)).toBeVisible();
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByRole("button", { name: "10 points" })).toBeVisible();
  const { entries } = await ana.call("listEntries");
  expect(entries).toMatchObject([{ reason: "checkin", amount: 10 }]);
});

test("Acceptance check 2: scanning again says Already checked in today, and points stay", async ({
  gym,
  openApp,
  aimCameraAt,
  server,
}) => {
  const ana = await gym.addMember();
  await gym.checkIn(ana);
  const { secret } = await gym.admin.call("createKey", {
    body: { kind: "display", name: "Desk" },
  });
  await aimCameraAt(
    await openApp(undefined, { path: `${server.origin}/reception#${secret}` }),
  );
  const page = await openApp(ana, { permissions: ["camera"] });
  const sent = watchCheckIns(page);

  await page.goto("check-in");

  await expect(page.getByText("Already checked in today")).toBeVisible();
  // The camera goes on seeing the code.
  await page.waitForTimeout(1500);
  expect(sent).toEqual([{ code: await gym.checkInCode(), method: "qr" }]);
  expect(await totalOf(ana)).toBe(10);
});

test("Acceptance check 3: 800 m away is Too far from the gym, and no coordinates are sent", async ({
  gym,
  openApp,
}) => {
  await gym.admin.call("updateGym", {
    body: { ...GYM, requireLocation: true },
  });
  const ana = await gym.addMember();
  const code = await gym.checkInCode();
  const page = await openApp(ana, {
    path: "check-in",
    permissions: ["geolocation"],
    geolocation: metresNorth(800),
  });
  const sent = watchCheckIns(page);

  await typeCode(page, code);
  await expect(page.getByText("Too far from the gym")).toBeVisible();
  expect(await totalOf(ana)).toBe(0);

  await page.context().setGeolocation(metresNorth(40));
  await typeCode(page, code);
  await expect(page.getByText("+10 points")).toBeVisible();
  expect(sent).toEqual([
    { code, method: "code", distanceM: 800 },
    { code, method: "code", distanceM: 40 },
  ]);
});

test("with the camera denied only the typed code is offered, and it waits for a connection", async ({
  gym,
  openApp,
}) => {
  const page = await openApp(await gym.addMember(), {
    path: "check-in",
    permissions: [],
  });
  await expect(page.getByText("The camera is off for this app.")).toBeVisible();
  await expect(
    page.getByRole("button", { name: "Scan the QR code" }),
  ).toBeHidden();

  await page.context().setOffline(true);
  await page.getByLabel("Check-in code").fill(await gym.checkInCode());
  await expect(page.getByText("You are offline")).toBeVisible();
  const submit = page.getByRole("button", { name: "Check in", exact: true });
  await expect(submit).toBeDisabled();

  await page.context().setOffline(false);
  await submit.click();
  await expect(page.getByText("+10 points")).toBeVisible();
});
