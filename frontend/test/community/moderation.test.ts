import { screen } from "@testing-library/react-native";
import { fill, sees, tap } from "../support/actions";
import { openApp } from "../support/app";
import { noLongerSees, openCommunity, openCommunityTab, post } from "./support";

test("blocking from a post empties the feed of that member, and unblocking brings them back", async () => {
  const { ana, bruno } = await openCommunity();
  await post(bruno, "Rude words");
  const { navigate } = await openCommunityTab(ana);
  await tap("Options for post by Tank");
  await tap("Block");
  await tap("Block member");
  await noLongerSees("Rude words");

  await navigate("BlockedMembers");
  await tap("Unblock Tank");
  await tap("Unblock");
  await sees(/You have not blocked anyone/);
  await tap("Back");
  await sees("Rude words");
});

test("a post whose author is blocked from its own page is no longer shown there", async () => {
  const { ana, bruno } = await openCommunity();
  await post(bruno, "Rude words");
  await openCommunityTab(ana);
  await tap("Comment on post by Tank");
  await sees(/No comments yet/);
  await tap("Options for post by Tank");
  await tap("Block");
  await tap("Block member");
  await sees("This post is no longer available.");
});

test("a staff post can be reported with a reason, but not blocked", async () => {
  const { gym, ana } = await openCommunity();
  await post(gym.admin, "Closed on Sunday");
  await openCommunityTab(ana);
  await tap("Options for post by Olga Owner");
  await screen.findByRole("button", { name: "Report" });
  expect(screen.queryByRole("button", { name: "Block" })).toBeNull();

  await tap("Report");
  expect(
    await screen.findByRole("button", { name: "Send report" }),
  ).toBeDisabled();
  await tap("Spam", "radio");
  await fill("Note (optional)", "third time");
  await tap("Send report");
  await sees(/The gym team will review it/);
  expect((await gym.admin.call("listReports")).reports).toMatchObject([
    { complaints: [{ reason: "Spam: third time" }] },
  ]);
});

test.each([
  ["Hide post", 0],
  ["Dismiss", 1],
])("staff close a report with %s", async (button, postsLeft) => {
  const { gym, ana, bruno } = await openCommunity();
  const { id: postId } = await post(bruno, "Buy my pills");
  await ana.call("createReport", { body: { postId, reason: "Spam" } });
  const { navigate } = await openApp({ as: await gym.addInstructor() });
  await navigate("ReportsQueue");
  await sees("Buy my pills");
  await tap(button);
  await sees(/Nothing to review/);
  expect((await ana.call("listPosts")).posts).toHaveLength(postsLeft);
});
