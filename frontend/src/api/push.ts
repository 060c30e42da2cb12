import { createLocalPushGateway } from "../device/pushGateway";
import { onSocketEvent } from "./socket";

export const pushGateway = createLocalPushGateway((deliver) =>
  onSocketEvent((event) => {
    if (event.type === "notification.new") deliver(event.notification);
  }),
);
