import type { Area } from "../../area";
import { Medals } from "./Medals";
import { RankingTab } from "./RankingTab";
import { StaffRanking } from "./StaffRanking";

declare module "../../params" {
  interface StackParams {
    Medals: undefined;
    StaffRanking: undefined;
  }
}

export const rankingArea: Area = {
  tabs: { Ranking: RankingTab },
  screens: {
    Medals: {
      component: Medals,
      title: "Medals",
      path: "medals",
      audience: "member",
    },
    StaffRanking: {
      component: StaffRanking,
      title: "Ranking",
      path: "staff/ranking",
      audience: "staff",
    },
  },
};
