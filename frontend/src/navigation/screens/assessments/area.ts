import type { Area } from "../../area";
import {
  MemberAssessmentsScreen,
  MyAssessmentsScreen,
} from "./AssessmentsScreens";
import { NewAssessmentScreen } from "./NewAssessmentScreen";

declare module "../../params" {
  interface StackParams {
    MyAssessments: undefined;
    MemberAssessments: { memberId: string };
    NewAssessment: { memberId: string };
  }
}

export const assessmentsArea: Area = {
  screens: {
    MyAssessments: {
      component: MyAssessmentsScreen,
      title: "Assessments",
      path: "assessments",
      audience: "member",
    },
    MemberAssessments: {
      component: MemberAssessmentsScreen,
      title: "Assessments",
      path: "staff/members/:memberId/assessments",
      audience: "staff",
    },
    NewAssessment: {
      component: NewAssessmentScreen,
      title: "New assessment",
      path: "staff/members/:memberId/new-assessment",
      audience: "staff",
    },
  },
};
