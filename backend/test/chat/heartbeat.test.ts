import { once } from "node:events";
import { HOUR_MS } from "@gym-check/common";
import { expect, onTestFinished, test, vi } from "vitest";
import { setNow } from "../support/gym.ts";
import { NOW, openChatGym, settle } from "./support.ts";

const DROPPED = 1006;

async function openGymWithHeartbeat() {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  onTestFinished(() => void vi.useRealTimers());
  const gym = await openChatGym();
  return { ...gym, beat: () => vi.advanceTimersByTime(30_000) };
}

/** A member's socket, with the server's end of it. Pausing or corking that end stalls the network. */
async function connectBothEnds({ app, connect }, member) {
  const upgrade = once(app.server, "upgrade");
  const client = await connect(member);
  const [, wire] = await upgrade;
  return { client, wire };
}

test("a socket that answers no ping is dropped at the next beat, and one that answers stays", async () => {
  const gym = await openGymWithHeartbeat();
  const lost = await connectBothEnds(gym, gym.ana);
  const alive = await connectBothEnds(gym, gym.bia);
  lost.wire.pause();
  const pong = once(alive.wire, "data");
  gym.beat();
  await pong;
  expect(lost.wire.destroyed).toBe(false);

  gym.beat();
  expect(await lost.client.closed).toBe(DROPPED);
  await settle(gym.ivo, alive.client);
});

test("a beat takes a member out of Training now after two hours", async () => {
  const { ana, bia, connect, checkIn, beat } = await openGymWithHeartbeat();
  await checkIn(ana);
  const socket = await connect(bia);
  const training = async () => (await socket.next("presence.training")).members;
  expect(await training()).toEqual([{ name: "Ana" }]);
  setNow(NOW + 2 * HOUR_MS);
  beat();
  expect(await training()).toEqual([]);
});

test("a client may fall 1 MiB behind, and is dropped past that", async () => {
  const gym = await openChatGym();
  const { client, wire } = await connectBothEnds(gym, gym.ana);
  await client.next("presence.training");
  const witness = await gym.connect(gym.bia);
  wire.cork();
  wire.write(Buffer.alloc(2 ** 20));
  await settle(gym.ivo, witness);
  expect(wire.destroyed).toBe(false);

  await settle(gym.ivo, witness);
  expect(await client.closed).toBe(DROPPED);
});
