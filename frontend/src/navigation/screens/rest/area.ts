import type { Area } from "../../area";
import { RestBarAboveTabs, RestOverlay } from "./RestOverlay";
import { RestSettingsScreen } from "./RestSettings";

declare module "../../params" {
  interface StackParams {
    RestSettings: undefined;
  }
}

export const restArea: Area = {
  screens: {
    RestSettings: {
      component: RestSettingsScreen,
      title: "Rest settings",
      path: "rest-settings",
      audience: "member",
    },
  },
  aboveTabBar: RestBarAboveTabs,
  overlay: RestOverlay,
};
