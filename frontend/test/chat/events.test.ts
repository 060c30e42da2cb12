import { HOUR_MS, toInstant } from "@gym-check/common";
import { screen } from "@testing-library/react-native";
import { fill, sees, tap } from "../support/actions";
import { location } from "../support/phone/location";
import { network } from "../support/phone/network";
import { openLive, openTeam } from "./support";

const plan = (staff, title, inHours = 0) =>
  staff.call("createEvent", {
    body: { title, at: toInstant(Date.now() + inHours * HOUR_MS), points: 30 },
  });

test("I'm here pays an open event's points without asking for location", async () => {
  const { ana, ivo } = await openTeam();
  await plan(ivo, "Clinic");
  await plan(ivo, "Park run", 48);
  location.isAllowed = false;
  await openLive(ana, "Events");
  expect(
    await screen.findByRole("button", { name: "I'm here: Park run" }),
  ).toBeDisabled();
  await tap("I'm here: Clinic");
  await sees("+30 points");
  await tap("Done");
  await sees("Attendance confirmed");
});

test("when the gym requires location, refusals are explained and only the distance is sent", async () => {
  const { ana, ivo, admin } = await openTeam();
  const event = await plan(ivo, "Clinic");
  await openLive(ana, "Events");
  await sees("Clinic");
  await admin.call("updateGym", {
    body: { lat: 10, lng: 20, requireLocation: true },
  });

  location.isAllowed = false;
  await tap("I'm here: Clinic");
  await sees(/Allow location/);
  Object.assign(location, {
    isAllowed: true,
    position: { lat: 10.01, lng: 20 },
  });
  await tap("I'm here: Clinic");
  await sees("Too far from the gym");
  location.position = { lat: 10.001, lng: 20 };
  await tap("I'm here: Clinic");
  await sees("+30 points");
  expect(
    network.sent("POST", `/events/${event.id}/attend`).map(({ body }) => body),
  ).toEqual([{ distanceM: 111 }]);
});

test("staff edit an event within its limits, cancel one, and see who attended another", async () => {
  const { ana, ivo } = await openTeam();
  await plan(ivo, "Park run", 48);
  await ana.post(`/events/${(await plan(ivo, "Clinic")).id}/attend`, {});
  await openLive(ivo, "StaffEvents");

  await tap(/Park run/);
  await fill("Points", "101");
  await tap("Save event");
  await sees("Points is a whole number from 0 to 100");
  await fill("Points", "100");
  await tap("Save event");
  await tap(/100 points/);
  await tap("Cancel event");
  await tap("Cancel it");

  await tap(/1 attended/);
  await sees("Ana Souza");
  await sees(/only the title can change/);
  expect((await ana.call("listEvents")).events).toMatchObject([
    { title: "Clinic" },
  ]);
});
