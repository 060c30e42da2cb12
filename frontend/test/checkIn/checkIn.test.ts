import { act, screen } from "@testing-library/react-native";
import { measureDistance } from "../../src/device/location";
import { fill, sees, tap } from "../support/actions";
import { openApp } from "../support/app";
import { openGym } from "../support/gym";
import { camera } from "../support/phone/camera";
import { location } from "../support/phone/location";
import { network } from "../support/phone/network";

const GYM = { lat: 38.7, lng: -9.14 };
const metresNorth = (metres) => ({ ...GYM, lat: GYM.lat + metres / 111_195 });

async function openCheckIn(rules?) {
  const gym = await openGym({ now: "2027-03-12T21:12:00Z" });
  const ana = await gym.addMember();
  const { navigate } = await openApp({ as: ana });
  await navigate("CheckIn");
  // Changed after the app has read the gym, so a cached rule would be wrong.
  await screen.findByRole("button", { name: /Type code|Check in/ });
  if (rules) await gym.admin.call("updateGym", { body: rules });
  return { gym, ana, code: await gym.checkInCode() };
}

async function scan(code, times = 1) {
  await screen.findByTestId("camera");
  await act(() => camera.see(code, times));
}

const sentBodies = () =>
  network.sent("POST", "/checkins").map(({ body }) => body);

test("thirty reports of one scan send one request, and show the points and the gym's time", async () => {
  const { code } = await openCheckIn();

  await scan(code, 30);

  await sees("+10 points");
  await sees("Checked in at 18:12");
  expect(sentBodies()).toEqual([{ code, method: "qr" }]);
  expect(location.timesAsked).toBe(0);
});

test("a refused scan is not sent again until the member asks", async () => {
  const { code } = await openCheckIn();
  await scan("https://example.com/menu", 5);
  await sees("Code not valid");

  await scan("https://example.com/menu", 5);
  expect(sentBodies()).toHaveLength(1);

  await tap("Scan again");
  await scan(code);
  await sees("+10 points");
});

test("with the camera denied, only the typed code is offered", async () => {
  camera.isAllowed = false;
  const { code } = await openCheckIn();

  await fill(
    "Check-in code",
    `${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase(),
  );
  expect(screen.queryByTestId("camera")).toBeNull();
  expect(screen.queryByText("Scan the QR code")).toBeNull();
  await tap("Check in");

  await sees("+10 points");
  expect(sentBodies()).toEqual([{ code, method: "code" }]);
});

test("offline, a scan sends nothing and the screen says why", async () => {
  const { code } = await openCheckIn();
  await act(() => network.goOffline());

  await scan(code);

  await sees("Checking in needs a connection.");
  expect(sentBodies()).toEqual([]);
});

describe("when the gym requires location", () => {
  const rules = { ...GYM, requireLocation: true, maxCheckinDistanceM: 300 };

  test.each([
    [300, "+10 points"],
    [301, "Too far from the gym"],
  ])(
    "%i m gives %s, and only the distance is sent",
    async (distanceM, outcome) => {
      location.position = metresNorth(distanceM);
      const { code } = await openCheckIn(rules);

      await scan(code);

      await sees(outcome);
      expect(sentBodies()).toEqual([{ code, method: "qr", distanceM }]);
    },
  );

  test("a member who is far away and already checked in is told the latter", async () => {
    location.position = metresNorth(800);
    const { gym, ana, code } = await openCheckIn(rules);
    await gym.checkIn(ana, { distanceM: 5 });

    await scan(code);

    await sees("Already checked in today");
  });

  test("a denied permission is explained, and nothing is sent", async () => {
    location.isAllowed = false;
    const { code } = await openCheckIn(rules);

    await scan(code);

    await sees(/Allow location/);
    await sees("Open Settings");
    expect(sentBodies()).toEqual([]);
  });

  test("the wait for a position ends after 15 s", async () => {
    jest.useFakeTimers();
    const onResult = jest.fn();
    void measureDistance(rules).then(onResult);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    jest.useRealTimers();

    expect(onResult).toHaveBeenCalledWith(
      expect.objectContaining({ problem: "noFix" }),
    );
  });
});
