import type { Area } from "./area";
import { accountsArea } from "./screens/accounts/area";
import { assessmentsArea } from "./screens/assessments/area";
import { authArea } from "./screens/auth/area";
import { challengesArea } from "./screens/challenges/area";
import { chatArea } from "./screens/chat/area";
import { checkInArea } from "./screens/checkIn/area";
import { communityArea } from "./screens/community/area";
import { eventsArea } from "./screens/events/area";
import { gymArea } from "./screens/gym/area";
import { historyArea } from "./screens/history/area";
import { homeArea } from "./screens/home/area";
import { notificationsArea } from "./screens/notifications/area";
import { pointsArea } from "./screens/points/area";
import { rankingArea } from "./screens/ranking/area";
import { restArea } from "./screens/rest/area";
import { settingsArea } from "./screens/settings/area";
import { sheetsArea } from "./screens/sheets/area";
import { staffArea } from "./screens/staff/area";
import { workoutArea } from "./screens/workout/area";

export const areas: Area[] = [
  accountsArea,
  assessmentsArea,
  authArea,
  challengesArea,
  chatArea,
  checkInArea,
  communityArea,
  eventsArea,
  gymArea,
  historyArea,
  homeArea,
  notificationsArea,
  pointsArea,
  rankingArea,
  restArea,
  settingsArea,
  sheetsArea,
  staffArea,
  workoutArea,
];
