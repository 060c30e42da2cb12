import type { Area } from "../../area";
import { LandedToast } from "./components/LandedToast";
import { MemberPoints } from "./MemberPoints";
import { PointsRules } from "./PointsRules";
import { Statement } from "./Statement";

declare module "../../params" {
  interface StackParams {
    Points: undefined;
    PointsRules: undefined;
    MemberPoints: { memberId: string; name?: string };
  }
}

export const pointsArea: Area = {
  screens: {
    Points: {
      component: Statement,
      title: "Points",
      path: "points",
      audience: "member",
    },
    PointsRules: {
      component: PointsRules,
      title: "How points work",
      path: "points/rules",
      audience: "signedIn",
    },
    MemberPoints: {
      component: MemberPoints,
      title: "Member's points",
      path: "staff/members/:memberId/points",
      audience: "staff",
    },
  },
  overlay: LandedToast,
};
