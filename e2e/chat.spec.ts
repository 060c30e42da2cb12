import { clockAt, dayAt } from "@gym-check/common";
import { connectAs } from "../backend/test/support/socket.ts";
import { expect, test } from "./support/fixtures.ts";
import { button } from "./support/steps.ts";

const message = (page) => page.getByRole("textbox", { name: "Message" });

async function openChat(page) {
  await page.getByRole("tab", { name: "Chat" }).click();
  await expect(page.getByText("No messages yet")).toBeVisible();
  await expect(page.getByText("Connecting…")).toBeHidden();
}

test("Acceptance check 9: with challenges off, staff's challenges notification is not pushed", async ({
  gym,
  openApp,
}) => {
  const member = await openApp(await gym.addMember("Ana"));
  const pushed = [];
  member.on("websocket", (socket) =>
    socket.on("framereceived", ({ payload }) =>
      pushed.push(JSON.parse(payload).notification?.title ?? payload),
    ),
  );
  await member.goto("settings");
  await expect.poll(() => pushed).toContain('{"type":"ready"}');
  const saved = member.waitForResponse(
    (response) => response.request().method() === "PATCH",
  );
  await member.getByRole("switch", { name: "Challenges" }).click();
  await saved;

  const staff = await openApp(await gym.addInstructor(), {
    path: "staff/notify",
  });
  for (const [category, title] of [
    ["Challenges", "March challenge"],
    ["Gym news", "Open late"],
  ]) {
    await staff.getByRole("textbox", { name: "Title" }).fill(title);
    await message(staff).fill("Details at reception");
    await staff.getByRole("radio", { name: category }).click();
    await button(staff, "Send to all members").click();
    await expect(staff.getByText(`Sent: ${title}`)).toBeVisible();
  }

  // Pushes keep their order, so the second proves that the first is not still on its way.
  await expect(member.getByRole("alert").getByText("Open late")).toBeVisible();
  expect(pushed).not.toContain("March challenge");
});

test("Acceptance check 11: with the microphone denied, text works and recording is disabled", async ({
  gym,
  openApp,
}) => {
  const staff = await openApp(await gym.addInstructor(), {
    path: "staff/chat",
  });
  const member = await openApp(await gym.addMember("Ana"), { permissions: [] });
  await openChat(member);
  await expect(button(member, "Record audio")).toBeDisabled();
  await expect(member.getByText("Microphone access is off")).toBeVisible();

  const text = `<img src=x onerror="alert(1)"> مرحبا 💪`;
  await message(member).fill(text);
  await button(member, "Send").click();
  await staff.getByRole("button", { name: "1 new" }).click();
  await message(staff).fill("Got it");
  await button(staff, "Send").click();
  await expect(member.getByText("Got it")).toBeVisible();
  await expect(member.getByText(text)).toBeVisible();
});

test("a clip from the microphone arrives and plays for the other side", async ({
  gym,
  openApp,
}) => {
  const ana = await gym.addMember("Ana");
  const staff = await openApp(await gym.addInstructor(), {
    path: `staff/chat/${ana.id}`,
  });
  const member = await openApp(ana, { permissions: ["microphone"] });
  await openChat(member);
  await button(member, "Record audio").click();
  await expect(member.getByText(/^Recording · 0:0[4-9]/)).toBeVisible({
    timeout: 20_000,
  });
  await button(member, "Send audio").click();

  const play = staff.getByRole("button", { name: /^Play audio, 0:\d\d$/ });
  await play.click();
  await expect(staff.getByText(/^0:0[1-9] of/)).toBeVisible();
  await expect(play).toBeVisible({ timeout: 20_000 });
  await expect(staff.getByText("This clip did not play")).toBeHidden();
});

test("an open chat outlives a restart of the server", async ({
  gym,
  server,
  openApp,
}) => {
  const ana = await gym.addMember("Ana");
  const ivo = await gym.addInstructor();
  const member = await openApp(ana);
  await openChat(member);
  await server.kill();
  await expect(member.getByText("Connecting…")).toBeVisible();
  await server.restart();
  const socket = await connectAs(server.origin, ivo);
  await socket.say(ana.id, "While you were away");
  await socket.close();
  await expect(member.getByText("While you were away")).toHaveCount(1, {
    timeout: 40_000,
  });
});

test("staff create an event on the gym's clock, and a member attends it", async ({
  gym,
  openApp,
}) => {
  const member = await openApp(await gym.addMember("Ana"), { path: "events" });
  const staff = await openApp(await gym.addInstructor(), {
    path: "staff/events",
    timezoneId: "Asia/Tokyo",
  });
  await button(staff, "New event").click();
  await staff.getByRole("textbox", { name: "Title" }).fill("Deadlift clinic");
  await staff
    .getByLabel("Starts, date")
    .fill(dayAt(Date.now(), "America/Sao_Paulo"));
  await staff
    .getByLabel("Starts, time")
    .fill(clockAt(Date.now(), "America/Sao_Paulo"));
  await staff.getByRole("textbox", { name: "Points" }).fill("30");
  await button(staff, "Create event").click();

  await button(member, "I'm here: Deadlift clinic").click();
  await expect(member.getByText("+30 points")).toBeVisible();
  await staff.getByRole("button", { name: "Deadlift clinic" }).click();
  await expect(staff.getByRole("button", { name: "Ana Silva" })).toBeVisible();
});
