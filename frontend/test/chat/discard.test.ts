import { screen } from "@testing-library/react-native";
import { fill, sees, tap } from "../support/actions";
import { gone, openLive, openTeam, writeAs } from "./support";

const QUESTION = "Discard your changes?";

async function typeInAThread() {
  const { ana, ivo } = await openTeam();
  await writeAs(ana, ana.id, "Is the pool open?");
  await openLive(ivo, "ChatInbox");
  await tap(/Ana Souza/);
  await fill("Message", "Half a thought");
}

test("going back asks before typed text is dropped", async () => {
  await typeInAThread();

  await tap("Back");
  await tap("Keep editing");
  await gone(QUESTION);
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought");

  await tap("Back");
  await tap("Discard");
  await screen.findByRole("button", { name: /Ana Souza/ });
  expect(screen.queryByLabelText("Message")).toBeNull();
});

test("with a clip as well, it asks once", async () => {
  await typeInAThread();
  await tap("Record audio");
  await sees(/^Recording/);

  await tap("Back");

  expect(
    await screen.findAllByText(QUESTION, { includeHiddenElements: true }),
  ).toHaveLength(1);
  await tap("Discard");
  await screen.findByRole("button", { name: /Ana Souza/ });
  expect(screen.queryByText(/^Recording/)).toBeNull();
});
