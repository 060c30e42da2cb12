import { act, screen } from "@testing-library/react-native";
import { join } from "node:path";
import { fill, sees, tap } from "../support/actions";
import { network } from "../support/phone/network";
import { photos } from "../support/phone/photos";
import { noLongerSees, openCommunity, openCommunityTab, post } from "./support";

const PHOTO = join(__dirname, "../../assets/images/icon.png");

test("a starting text is posted only when the member says so, with its tags", async () => {
  const { ana, bruno } = await openCommunity();
  const { navigate } = await openCommunityTab(ana);
  await sees(/No posts yet/);
  await navigate("NewPost", { text: "Level 4!" });
  await screen.findByDisplayValue("Level 4!");
  await tap("Tag members");
  await tap("Bruno Reis", "checkbox");
  expect((await bruno.call("listPosts")).posts).toEqual([]);

  await tap("Post");
  await sees("With Tank");
  await sees("Level 4!");
});

test("an empty post is refused beside its field, and leaving a draft asks first", async () => {
  const { ana } = await openCommunity();
  await openCommunityTab(ana);
  await tap("New post");
  await tap("Post");
  await sees("Post is required");

  await fill("Your post", "Half a thought");
  await tap("Back");
  await tap("Keep editing");
  await screen.findByDisplayValue("Half a thought");
});

test("a failed upload keeps the draft, and Retry sends the photo only until it has arrived", async () => {
  const { ana } = await openCommunity();
  await openCommunityTab(ana);
  await tap("New post");
  await fill("Your post", "New rack");
  photos.choice = "/no/such/photo.jpg";
  await tap("Add photo");
  await sees(/could not be read/);
  photos.choice = PHOTO;
  await tap("Add photo");
  await screen.findByLabelText("The photo for your post");
  expect(photos.cached()).toHaveLength(1);

  for (const [failingPath, button] of [
    ["/media", "Post"],
    ["/posts", "Retry"],
  ]) {
    const message = `No room for ${failingPath}`;
    network.intercept = ({ method, path }, forward) =>
      method === "POST" && path === failingPath
        ? Response.json(
            { code: "full", message },
            { status: 503, headers: { "x-server-time": String(Date.now()) } },
          )
        : forward();
    await tap(button);
    await sees(message);
    await screen.findByDisplayValue("New rack");
  }
  network.intercept = undefined;
  await tap("Retry");

  const photo = await screen.findByLabelText("Photo by Ana");
  expect(JSON.stringify(photo.props.source)).toContain(
    `"Authorization":"Bearer ${ana.token}"`,
  );
  expect(network.sent("POST", "/media")).toHaveLength(2);
  expect(photos.cached()).toEqual([]);
});

test("a post and a comment whose replies were lost are stored once when sent again", async () => {
  const { ana } = await openCommunity();
  const loseNextReply = () => {
    network.intercept = async ({ method }, forward) => {
      if (method !== "POST") return forward();
      network.intercept = undefined;
      await forward();
      return Response.json(
        { code: "gateway", message: "No reply" },
        { status: 504, headers: { "x-server-time": String(Date.now()) } },
      );
    };
  };
  await openCommunityTab(ana);
  await tap("New post");
  await fill("Your post", "Once");
  loseNextReply();
  await tap("Post");
  await tap("Retry");

  await tap("Comment on post by Ana");
  await fill("Add a comment", "Only once");
  loseNextReply();
  await tap("Send");
  await sees("No reply");
  await tap("Send");
  await screen.findByDisplayValue("");
  expect((await ana.call("listPosts")).posts).toMatchObject([
    { text: "Once", commentCount: 1 },
  ]);
});

test("offline, posting waits and the draft stays", async () => {
  const { ana } = await openCommunity();
  await openCommunityTab(ana);
  await tap("New post");
  await fill("Your post", "From the basement");
  await act(() => network.goOffline());
  await sees(/Posting needs a connection/);
  expect(screen.getByRole("button", { name: "Post" })).toBeDisabled();

  await act(() => network.goOnline());
  await tap("Post");
  await sees("From the basement");
});

test("a comment is counted in the feed, and its author can delete it", async () => {
  const { ana, bruno } = await openCommunity();
  await post(bruno, "180 kg");
  await openCommunityTab(ana);
  await tap("Comment on post by Tank");
  await fill("Add a comment", "Huge!");
  await tap("Send");
  await sees("Huge!");
  await tap("Back");

  await tap("1 comment on post by Tank");
  await tap("Options for comment by Ana");
  await tap("Delete");
  await tap("Delete comment");
  await noLongerSees("Huge!");
});

test("Training now gains a member who checks in, with no request", async () => {
  const { gym, ana, bruno } = await openCommunity();
  await openCommunityTab(ana);
  await sees(/Nobody has checked in/);
  network.intercept = ({ path }, forward) =>
    path === "/members/training" ? new Promise(() => {}) : forward();
  await gym.checkIn(bruno);
  await sees("Tank");
});

test("an invitation is sent from the list of full names, and one received is accepted", async () => {
  const { ana, bruno } = await openCommunity();
  const at = new Date(Date.now() + 86_400_000).toISOString();
  await bruno.call("createInvite", { body: { toIds: [ana.id], at } });
  await openCommunityTab(ana);
  await tap("Accept");
  await sees("Tank invited you · Accepted");

  await tap("Invite to workout");
  await tap("Send invitation");
  await sees("Choose at least one member");
  await tap("Bruno Reis", "checkbox");
  await tap("Send invitation");
  await sees("Bruno Reis · No answer yet");
});
