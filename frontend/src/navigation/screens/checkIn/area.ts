import type { Area } from "../../area";
import { CheckInScreen } from "./CheckInScreen";

declare module "../../params" {
  interface StackParams {
    CheckIn: undefined;
  }
}

export const checkInArea: Area = {
  screens: {
    CheckIn: {
      component: CheckInScreen,
      title: "Check in",
      path: "check-in",
      audience: "member",
    },
  },
};
