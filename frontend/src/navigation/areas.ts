import type { Area } from "./area";
import { authArea } from "./screens/auth/area";
import { gymArea } from "./screens/gym/area";
import { settingsArea } from "./screens/settings/area";

export const areas: Area[] = [
  //
  authArea,
  gymArea,
  settingsArea,
];
