import type { Area } from "./area";
import { authArea } from "./screens/auth/area";

export const areas: Area[] = [
  //
  authArea,
];
