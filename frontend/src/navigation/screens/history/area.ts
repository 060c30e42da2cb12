import type { Area } from "../../area";
import { BestWeightsScreen } from "./BestWeightsScreen";
import { HistoryScreen } from "./HistoryScreen";
import { MemberWorkoutsScreen } from "./MemberWorkoutsScreen";
import { TrainedExercisesScreen } from "./TrainedExercisesScreen";

declare module "../../params" {
  interface StackParams {
    History: undefined;
    TrainedExercises: undefined;
    BestWeights: { exerciseName: string };
    MemberWorkouts: { memberId: string };
  }
}

export const historyArea: Area = {
  screens: {
    History: {
      component: HistoryScreen,
      title: "History",
      path: "history",
      audience: "member",
    },
    TrainedExercises: {
      component: TrainedExercisesScreen,
      title: "Exercises",
      path: "history/exercises",
      audience: "member",
    },
    BestWeights: {
      component: BestWeightsScreen,
      title: "Best weight",
      path: "history/exercises/:exerciseName",
      audience: "member",
    },
    MemberWorkouts: {
      component: MemberWorkoutsScreen,
      title: "Workouts",
      path: "staff/members/:memberId/workouts",
      audience: "staff",
    },
  },
};
