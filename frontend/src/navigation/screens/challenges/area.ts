import type { Area } from "../../area";
import { ChallengeEditor } from "./ChallengeEditor";
import { StaffChallenges } from "./StaffChallenges";

declare module "../../params" {
  interface StackParams {
    StaffChallenges: undefined;
    ChallengeEditor: { challengeId?: string } | undefined;
  }
}

export const challengesArea: Area = {
  screens: {
    StaffChallenges: {
      component: StaffChallenges,
      title: "Challenges",
      path: "staff/challenges",
      audience: "staff",
    },
    ChallengeEditor: {
      component: ChallengeEditor,
      title: "Challenge",
      path: "staff/challenges/edit",
      audience: "staff",
    },
  },
};
