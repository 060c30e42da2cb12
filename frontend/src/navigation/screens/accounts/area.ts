import type { Area } from "../../area";
import { AccountScreen } from "./AccountScreen";
import { ImportMembersScreen } from "./ImportMembersScreen";
import { InviteCodesScreen } from "./InviteCodesScreen";
import { NewAccountScreen } from "./NewAccountScreen";

declare module "../../params" {
  interface StackParams {
    NewAccount: undefined;
    Account: { memberId: string };
    ImportMembers: undefined;
    InviteCodes: undefined;
  }
}

export const accountsArea: Area = {
  screens: {
    NewAccount: {
      component: NewAccountScreen,
      title: "Add member",
      path: "staff/new-account",
      audience: "admin",
    },
    Account: {
      component: AccountScreen,
      title: "Account",
      path: "staff/members/:memberId/account",
      audience: "admin",
    },
    ImportMembers: {
      component: ImportMembersScreen,
      title: "Import members",
      path: "staff/import",
      audience: "admin",
    },
    InviteCodes: {
      component: InviteCodesScreen,
      title: "Invite codes",
      path: "staff/invite-codes",
      audience: "admin",
    },
  },
};
