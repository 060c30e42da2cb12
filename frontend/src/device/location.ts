import { distanceBetweenM, type Gym, type Position } from "@gym-check/common";
import * as Location from "expo-location";

const FIX_LIMIT_MS = 15_000;

const MESSAGES = {
  denied:
    "Your gym asks you to be there for this. Allow location for this app in Settings; only your distance to the gym is sent.",
  noFix:
    "Your position could not be found. Check that location is on, move near a window and try again.",
  tooFar: "Too far from the gym",
};

export type LocationProblem = keyof typeof MESSAGES;

export interface LocationRefusal {
  problem: LocationProblem;
  message: string;
  /** Known when the problem is `tooFar`. */
  distanceM?: number;
}

export type Measurement =
  { distanceM?: number; problem?: undefined } | LocationRefusal;

function refuse(problem: LocationProblem): LocationRefusal {
  return { problem, message: MESSAGES[problem] };
}

/** Null when there is no fix within the limit. */
async function currentPosition(): Promise<Position | null> {
  // Without maximumAge, browsers answer with an old position.
  const options = { accuracy: Location.Accuracy.High, maximumAge: 0 };
  let timer: ReturnType<typeof setTimeout> | undefined;
  const fix = await Promise.race([
    Location.getCurrentPositionAsync(options).catch(() => null),
    new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), FIX_LIMIT_MS);
    }),
  ]);
  clearTimeout(timer);
  return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
}

/** Where the phone is, for an admin who sets the gym's own position. */
export async function locatePhone(): Promise<Position | LocationRefusal> {
  const permission = await Location.requestForegroundPermissionsAsync().catch(
    () => null,
  );
  if (!permission) return refuse("noFix");
  if (!permission.granted) return refuse("denied");
  return (await currentPosition()) ?? refuse("noFix");
}

/** The distance to send, or why the action is refused. Asks nothing unless the gym requires location. */
export async function measureDistance(gym: Gym): Promise<Measurement> {
  const { requireLocation, lat, lng } = gym;
  if (!requireLocation || lat === null || lng === null) return {};
  const position = await locatePhone();
  if ("problem" in position) return position;
  const distanceM = distanceBetweenM(position, { lat, lng });
  return distanceM > gym.maxCheckinDistanceM
    ? { ...refuse("tooFar"), distanceM }
    : { distanceM };
}
