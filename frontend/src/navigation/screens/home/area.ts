import type { Area } from "../../area";
import { Home } from "./Home";

export const homeArea: Area = { tabs: { Home } };
