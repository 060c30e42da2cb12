import sharp from "sharp";
import { phonePhoto } from "../backend/test/support/media.ts";
import { expect, test } from "./support/fixtures.ts";
import { button } from "./support/steps.ts";

const member = (page, name) => page.getByRole("checkbox", { name });
const openTab = (page, name) => page.getByRole("tab", { name }).click();

async function openCommunity(openApp, person) {
  const page = await openApp(person);
  await openTab(page, "Community");
  return page;
}

async function publish(page, text) {
  await button(page, "New post").click();
  await page.getByLabel("Your post").fill(text);
  await button(page, "Post").click();
  await expect(page.getByLabel("Your post")).toBeHidden();
}

async function refresh(page) {
  await openTab(page, "Home");
  await openTab(page, "Community");
}

test("Acceptance check 6: a nickname shows in the ranking and the feed, and the full name in the tag list", async ({
  gym,
  openApp,
}) => {
  const bruno = await gym.addMember("Bruno", {
    lastName: "Reis",
    displayMode: "nickname",
    nickname: "Tank",
  });
  const page = await openCommunity(openApp, await gym.addMember("Ana"));
  await expect(page.getByText("Nobody has checked in")).toBeVisible();
  await gym.checkIn(bruno);
  await expect(page.getByRole("list", { name: "Training now" })).toContainText(
    "Tank",
  );

  await openTab(page, "Ranking");
  await expect(
    page.getByText("Tank").filter({ visible: true }).first(),
  ).toBeVisible();
  await expect(page.getByText("Bruno")).toHaveCount(0);

  await openTab(page, "Community");
  await button(page, "New post").click();
  await button(page, "Tag members").click();
  await member(page, "Bruno Reis").click();
  await page.getByLabel("Your post").fill("Good session");
  await button(page, "Post").click();
  await expect(page.getByText("With Tank")).toBeVisible();
});

test("Acceptance check 7: a member who turns tags off leaves the invite list", async ({
  gym,
  openApp,
}) => {
  const brunos = await openApp(
    await gym.addMember("Bruno", { lastName: "Reis" }),
  );
  const anas = await openCommunity(openApp, await gym.addMember("Ana"));
  await button(anas, "Invite to workout").click();
  await expect(member(anas, "Bruno Reis")).toBeVisible();

  await button(brunos, "Profile and settings").click();
  const saved = brunos.waitForResponse(
    (reply) => reply.request().method() === "PATCH",
  );
  await brunos.getByRole("switch", { name: /tags/i }).click();
  await saved;

  await anas.getByLabel("Search members").fill("Bruno");
  await expect(anas.getByText("No members found")).toBeVisible();
});

test("Acceptance check 8: after a block, A does not see B's posts and B cannot invite A", async ({
  gym,
  openApp,
}) => {
  const anas = await openCommunity(
    openApp,
    await gym.addMember("Ana", { lastName: "Souza" }),
  );
  const brunos = await openCommunity(openApp, await gym.addMember("Bruno"));
  await publish(brunos, "Before the block");
  await button(brunos, "Invite to workout").click();
  await member(brunos, "Ana Souza").click();

  await refresh(anas);
  await button(anas, "Options for post by Bruno").click();
  await button(anas, "Block").click();
  await button(anas, "Block member").click();
  await expect(anas.getByText("No posts yet")).toBeVisible();

  await button(brunos, "Send invitation").click();
  await expect(brunos.getByText("cannot be tagged or invited")).toBeVisible();
  await brunos.getByLabel("Search members").fill("Ana");
  await expect(brunos.getByText("No members found")).toBeVisible();
  await button(brunos, "Back").click();
  await publish(brunos, "After the block");

  await publish(anas, "My own post");
  await expect(anas.getByText("My own post")).toBeVisible();
  await expect(anas.getByText("the block")).toHaveCount(0);
});

test("a photo leaves the browser upright and without its GPS data, and shows for another member", async ({
  gym,
  openApp,
}) => {
  const text = "<img src=x onerror=alert(1)> 🏋️ تمرين";
  const anas = await openCommunity(openApp, await gym.addMember("Ana"));
  await button(anas, "New post").click();
  await anas.getByLabel("Your post").fill(text);
  const chooser = anas.waitForEvent("filechooser");
  await button(anas, "Add photo").click();
  await (
    await chooser
  ).setFiles({
    name: "gym.jpg",
    mimeType: "image/jpeg",
    buffer: await phonePhoto(),
  });
  await expect(
    anas.getByRole("img", { name: "The photo for your post" }),
  ).toBeVisible();

  // The request's body is not exposed for a blob, so the file is read as the page hands it over.
  await anas.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData) globalThis.sentFile = body.get("file");
      send.call(this, body);
    };
  });
  await anas.route("**/media", (route) => route.abort(), { times: 1 });
  await button(anas, "Post").click();
  await button(anas, "Retry").click();
  await expect(anas.getByLabel("Your post")).toBeHidden();
  const sent = await anas.evaluate(async () => [
    ...new Uint8Array(await globalThis.sentFile.arrayBuffer()),
  ]);
  const { width, height, exif } = await sharp(Buffer.from(sent)).metadata();
  expect({ width, height, exif }).toEqual({ width: 40, height: 60 });

  const brunos = await openCommunity(openApp, await gym.addMember("Bruno"));
  await expect(brunos.getByText(text)).toBeVisible();
  await expect(
    brunos.getByRole("img", { name: "Photo by Ana" }),
  ).toHaveJSProperty("naturalHeight", 60);
});
