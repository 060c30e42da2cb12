import type { Area } from "../../area";
import { LiveUpdates } from "./LiveUpdates";
import { NotificationsScreen } from "./Notifications";
import { SendNotificationScreen } from "./SendNotification";

declare module "../../params" {
  interface StackParams {
    Notifications: undefined;
    SendNotification: undefined;
  }
}

export const notificationsArea: Area = {
  overlay: LiveUpdates,
  screens: {
    Notifications: {
      component: NotificationsScreen,
      title: "Notifications",
      path: "notifications",
      audience: "signedIn",
    },
    SendNotification: {
      component: SendNotificationScreen,
      title: "Send notification",
      path: "staff/notify",
      audience: "staff",
    },
  },
};
