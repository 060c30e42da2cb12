import { createContext } from "react";

/** How far banners have pushed the screens down. React Native's keyboard avoidance cannot tell. */
export const TopOffsetContext = createContext(0);
