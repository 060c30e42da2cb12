import type { Area } from "../../area";
import { ChangePasswordScreen } from "./ChangePasswordScreen";
import { DeleteAccountScreen } from "./DeleteAccountScreen";
import { DisplayNameScreen } from "./DisplayNameScreen";
import { PrivacyChoicesScreen } from "./PrivacyChoicesScreen";
import { SettingsScreen } from "./SettingsScreen";

declare module "../../params" {
  interface StackParams {
    Settings: undefined;
    DisplayName: undefined;
    PrivacyChoices: undefined;
    ChangePassword: undefined;
    DeleteAccount: undefined;
  }
}

export const settingsArea: Area = {
  screens: {
    Settings: {
      component: SettingsScreen,
      title: "Profile & Settings",
      path: "settings",
      audience: "signedIn",
    },
    DisplayName: {
      component: DisplayNameScreen,
      title: "How you appear",
      path: "settings/name",
      audience: "member",
    },
    PrivacyChoices: {
      component: PrivacyChoicesScreen,
      title: "Your privacy",
      path: "welcome",
      audience: "newMember",
    },
    ChangePassword: {
      component: ChangePasswordScreen,
      title: "Change password",
      path: "settings/password",
      audience: "signedIn",
    },
    DeleteAccount: {
      component: DeleteAccountScreen,
      title: "Delete account",
      path: "settings/delete-account",
      audience: "signedIn",
    },
  },
};
