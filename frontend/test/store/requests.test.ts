import { HOUR_MS, routes } from "@gym-check/common";
import { waitFor } from "@testing-library/react-native";
import { sendRequest } from "../../src/api/sendRequest";
import { acceptCredentials, signOut } from "../../src/store/authThunks";
import { serverNowMs } from "../../src/store/clockSlice";
import { selectIsOnline } from "../../src/store/connectionSlice";
import { openStore } from "../support/app";
import { openGym } from "../support/gym";
import { network } from "../support/phone/network";

const PATH = routes.listEntries.path;
const read = () => sendRequest(routes.listEntries, undefined);

async function signedInStore(gymOptions?) {
  const gym = await openGym(gymOptions);
  const ana = await gym.addMember();
  return { gym, ana, ...(await openStore({ as: ana })) };
}

function answer(path, respond) {
  network.intercept = (request, forward) =>
    request.path === path ? respond(forward) : forward();
}

function lostConnection() {
  throw new Error("Connection lost");
}

const fromServer = (status, body) =>
  Response.json(body, {
    status,
    headers: { "x-server-time": String(Date.now()) },
  });

afterEach(() => jest.restoreAllMocks());

test("a read that fails twice succeeds on its second retry", async () => {
  const { store } = await signedInStore();
  const failures = [lostConnection, () => fromServer(503, {})];
  answer(PATH, (forward) => (failures.shift() ?? forward)());

  const { data } = await store.dispatch(read());

  expect(data.entries).toEqual([]);
  expect(network.sent("GET", PATH)).toHaveLength(3);
});

test("a read is retried only twice, and its failure signs nobody out", async () => {
  const { store } = await signedInStore();
  answer(PATH, lostConnection);

  const { error } = await store.dispatch(read());

  expect(error.kind).toBe("network");
  expect(network.sent("GET", PATH)).toHaveLength(3);
  expect(store.getState().auth.phase).toBe("signedIn");
});

test("a write is never repeated, and the app finds out by itself that the server is back", async () => {
  const { store } = await signedInStore();
  network.intercept = lostConnection;

  await store.dispatch(
    sendRequest(routes.updateMe, { body: { allowTags: false } }),
  );
  expect(selectIsOnline(store.getState())).toBe(false);
  network.intercept = undefined;

  await waitFor(() => expect(selectIsOnline(store.getState())).toBe(true));
  expect(network.sent("PATCH", "/me")).toHaveLength(1);
});

test("a 401 from a Wi-Fi sign-in page counts as no connection", async () => {
  const { store } = await signedInStore();
  answer(
    PATH,
    () => new Response("<h1>Log in to the Wi-Fi</h1>", { status: 401 }),
  );

  const { error } = await store.dispatch(read());

  expect(error.kind).toBe("network");
  expect(store.getState().auth.phase).toBe("signedIn");
});

test("a reply outside the contract is an error, not data", async () => {
  const { store } = await signedInStore();
  answer(PATH, () => fromServer(200, { entries: "none" }));

  expect(await store.dispatch(read())).toEqual({
    error: expect.objectContaining({
      kind: "server",
      code: "unexpected_reply",
    }),
  });
});

test("a late reply to one member neither reaches nor signs out the next", async () => {
  const { gym, store } = await signedInStore();
  const bia = await gym.addMember("Bia");
  const held = Promise.withResolvers();
  answer(PATH, (forward) => held.promise.then(forward));
  const late = store.dispatch(read());

  store.dispatch(signOut());
  await store.dispatch(acceptCredentials({ token: bia.token, user: bia.user }));
  await waitFor(() =>
    expect(network.sent("POST", "/auth/sign-out")).toHaveLength(1),
  );
  held.resolve();

  expect((await late).error.kind).toBe("cancelled");
  expect(store.getState().auth.user.id).toBe(bia.id);
  expect(network.sent("GET", PATH).map(({ token }) => token)).not.toContain(
    bia.token,
  );
});

test("a wrong phone clock is corrected, also offline after a relaunch, and never runs back past the server's", async () => {
  const gymNowMs = Date.now() + 5 * HOUR_MS;
  const { store, kill } = await signedInStore({ now: gymNowMs });
  await store.dispatch(read());
  await kill();
  network.goOffline();
  const relaunched = (await openStore()).store;
  const { lastServerMs, offsetMs } = relaunched.getState().clock;
  const phoneMs = lastServerMs - offsetMs;
  const phoneClock = jest.spyOn(Date, "now");
  expect(lastServerMs).toBeGreaterThanOrEqual(gymNowMs);

  phoneClock.mockReturnValue(phoneMs + HOUR_MS);
  expect(serverNowMs(relaunched.getState())).toBe(lastServerMs + HOUR_MS);

  phoneClock.mockReturnValue(phoneMs - HOUR_MS);
  expect(serverNowMs(relaunched.getState())).toBe(lastServerMs);
});

test("a route that the server lacks is a refusal, not a lost connection", async () => {
  const { store } = await signedInStore();

  const { error } = await store.dispatch(
    sendRequest(
      { ...routes.listEntries, path: "/from-a-newer-app" },
      undefined,
    ),
  );

  expect(error).toMatchObject({ kind: "refused", status: 404 });
});
