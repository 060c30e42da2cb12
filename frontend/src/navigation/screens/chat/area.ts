import type { Area } from "../../area";
import { ChatInboxScreen } from "./ChatInbox";
import { ChatScreen, ChatThreadScreen } from "./Conversation";

declare module "../../params" {
  interface StackParams {
    ChatInbox: undefined;
    /** A thread's id is its member's id. */
    ChatThread: { threadId: string };
  }
}

export const chatArea: Area = {
  tabs: { Chat: ChatScreen },
  screens: {
    ChatInbox: {
      component: ChatInboxScreen,
      title: "Chat inbox",
      path: "staff/chat",
      audience: "staff",
    },
    ChatThread: {
      component: ChatThreadScreen,
      title: "Chat",
      path: "staff/chat/:threadId",
      audience: "staff",
    },
  },
};
