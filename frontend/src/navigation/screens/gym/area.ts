import type { Area } from "../../area";
import { CheckInCodeScreen } from "./CheckInCodeScreen";
import { GymRulesScreen } from "./GymRulesScreen";
import { KeysScreen } from "./KeysScreen";

declare module "../../params" {
  interface StackParams {
    CheckInCode: undefined;
    GymRules: undefined;
    Keys: undefined;
  }
}

export const gymArea: Area = {
  screens: {
    CheckInCode: {
      component: CheckInCodeScreen,
      title: "Check-in code",
      path: "staff/check-in-code",
      audience: "staff",
    },
    GymRules: {
      component: GymRulesScreen,
      title: "Gym rules",
      path: "staff/gym-rules",
      audience: "admin",
    },
    Keys: {
      component: KeysScreen,
      title: "Keys",
      path: "staff/keys",
      audience: "admin",
    },
  },
};
