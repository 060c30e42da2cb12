import type { Area } from "../../area";
import { AttendanceScreen } from "./AttendanceScreen";
import { MemberScreen } from "./MemberScreen";
import { StaffHomeScreen } from "./StaffHomeScreen";
import { StaffToolsScreen } from "./StaffToolsScreen";

declare module "../../params" {
  interface StackParams {
    StaffHome: undefined;
    StaffTools: undefined;
    Member: { memberId: string };
    Attendance: { memberId: string };
  }
}

export const staffArea: Area = {
  screens: {
    StaffHome: {
      component: StaffHomeScreen,
      title: "Members",
      path: "staff",
      audience: "staff",
    },
    StaffTools: {
      component: StaffToolsScreen,
      title: "All tools",
      path: "staff/tools",
      audience: "staff",
    },
    Member: {
      component: MemberScreen,
      title: "Member",
      path: "staff/members/:memberId",
      audience: "staff",
    },
    Attendance: {
      component: AttendanceScreen,
      title: "Attendance",
      path: "staff/members/:memberId/attendance",
      audience: "staff",
    },
  },
};
