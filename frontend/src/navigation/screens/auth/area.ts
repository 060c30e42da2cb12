import type { Area } from "../../area";
import { ActivateScreen } from "./ActivateScreen";
import { SetUpScreen } from "./SetUpScreen";
import { SignInScreen } from "./SignInScreen";

declare module "../../params" {
  interface StackParams {
    SignIn: undefined;
    SetUp: { token?: string } | undefined;
    Activate: undefined;
  }
}

export const authArea: Area = {
  screens: {
    SignIn: {
      component: SignInScreen,
      title: "Sign in",
      path: "sign-in",
      audience: "signedOut",
    },
    SetUp: {
      component: SetUpScreen,
      title: "Set up your gym",
      path: "setup",
      audience: "signedOut",
    },
    Activate: {
      component: ActivateScreen,
      title: "First sign-in",
      path: "first-sign-in",
      audience: "activating",
    },
  },
};
