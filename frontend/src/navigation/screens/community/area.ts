import type { Area } from "../../area";
import { BlockedMembersScreen } from "./BlockedMembers";
import { CommunityScreen } from "./Community";
import { NewInviteScreen } from "./NewInvite";
import { NewPostScreen } from "./NewPost";
import { PostCommentsScreen } from "./PostComments";
import { ReportsQueueScreen } from "./ReportsQueue";

declare module "../../params" {
  interface StackParams {
    BlockedMembers: undefined;
    NewInvite: undefined;
    /** `text` starts the draft, as after a workout, a level or a medal. */
    NewPost: { text?: string } | undefined;
    PostComments: { postId: string };
    ReportsQueue: undefined;
    StaffFeed: undefined;
  }
}

export const communityArea: Area = {
  tabs: { Community: CommunityScreen },
  screens: {
    BlockedMembers: {
      component: BlockedMembersScreen,
      title: "Blocked members",
      path: "settings/blocked",
      audience: "member",
    },
    NewInvite: {
      component: NewInviteScreen,
      title: "Invite to workout",
      path: "community/invite",
      audience: "member",
    },
    NewPost: {
      component: NewPostScreen,
      title: "New post",
      path: "community/new-post",
      audience: "signedIn",
    },
    PostComments: {
      component: PostCommentsScreen,
      title: "Comments",
      path: "community/posts/:postId",
      audience: "signedIn",
    },
    ReportsQueue: {
      component: ReportsQueueScreen,
      title: "Reports",
      path: "staff/reports",
      audience: "staff",
    },
    StaffFeed: {
      component: CommunityScreen,
      title: "Community",
      path: "staff/community",
      audience: "staff",
    },
  },
};
